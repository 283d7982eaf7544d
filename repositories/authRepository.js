import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import mapValues from 'lodash/mapValues';
import { BackendError } from '../models/backendError';
import { awaitRequest } from './request';

const toUser = ({ uid, email, emailVerified }) => ({
  id: uid,
  email,
  isVerified: emailVerified,
});

/** Each request is time-limited. A user is { id, email, isVerified }. */
export const createAuthRepository = auth => {
  const getCurrentUser = async () => {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new BackendError('unauthenticated');
    }
    return auth.currentUser;
  };

  const requests = {
    createAccount: async (email, password) =>
      toUser(
        (await createUserWithEmailAndPassword(auth, email, password)).user,
      ),

    signInWithPassword: async (email, password) =>
      toUser((await signInWithEmailAndPassword(auth, email, password)).user),

    signInWithToken: async token =>
      toUser((await signInWithCustomToken(auth, token)).user),

    sendVerificationEmail: async language => {
      auth.languageCode = language;
      await sendEmailVerification(await getCurrentUser());
    },

    sendPasswordReset: (email, language) => {
      auth.languageCode = language;
      return sendPasswordResetEmail(auth, email);
    },

    /** Renews the token too, since rules read email_verified from it. A revoked credential signs the SDK out. */
    refreshUser: async () => {
      const user = await getCurrentUser();
      await user.reload();
      await user.getIdToken(true);
      return toUser(user);
    },

    signOut: () => signOut(auth),
  };

  return {
    ...mapValues(
      requests,
      request =>
        (...parameters) =>
          awaitRequest(request(...parameters)),
    ),
    /** Calls `listener` with the uid or null, first when the stored credential has been checked. */
    observeUserId: listener =>
      onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
  };
};
