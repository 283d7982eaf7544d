import { BackendError } from '../models/backendError';
import { selectEmail } from '../store/accountSelectors';
import { accountChanged, accountCleared } from '../store/accountSlice';
import { snackbarShown } from '../store/noticesSlice';
import { selectUserId } from '../store/selectors';
import { settingsChanged } from '../store/settingsSlice';
import { selectSyncedHouseholds, selectUploads } from '../store/syncSelectors';
import {
  callFunction,
  DELETION_TIMEOUT_MS,
  loadOnlineBackend,
} from './backendService';
import { removeHouseholds } from './householdService';
import { runAsLeaving } from './memberService';
import { abortUpload } from './sync/membership';

// Each of these rejects with a BackendError and then leaves the app as it was.

/** Takes the user that `requestUser` resolves to as the signed-in one, if their address is verified. */
const signInWith = requestUser => async (dispatch, getState) => {
  const { auth } = await dispatch(loadOnlineBackend());
  const user = await requestUser(auth);
  const previousUserId = selectUserId(getState());
  // After a credential has expired, the device still holds that user's households and queue.
  if (previousUserId !== null && previousUserId !== user.id) {
    await auth.signOut();
    throw new BackendError('different-account');
  }
  dispatch(accountChanged({ email: user.email }));
  if (user.isVerified) {
    dispatch(settingsChanged({ userId: user.id }));
  }
};

export const requestSignInCode = email => (dispatch, getState) =>
  dispatch(
    callFunction('requestSignInCode', {
      email,
      language: getState().device.language,
    }),
  );

export const signInWithCode =
  ({ email, code }) =>
  async dispatch => {
    const { token } = await dispatch(
      callFunction('issueToken', { email, code }),
    );
    await dispatch(signInWith(auth => auth.signInWithToken(token)));
  };

export const signInWithPassword = ({ email, password }) =>
  signInWith(auth => auth.signInWithPassword(email, password));

export const sendVerificationEmail = () => async (dispatch, getState) => {
  const { auth } = await dispatch(loadOnlineBackend());
  await auth.sendVerificationEmail(getState().device.language);
};

export const createAccount =
  ({ email, password }) =>
  async dispatch => {
    await dispatch(signInWith(auth => auth.createAccount(email, password)));
    await dispatch(sendVerificationEmail()).catch(() =>
      dispatch(snackbarShown({ messageKey: 'signIn.linkNotSent' })),
    );
  };

/** Signs the user in if they have opened the link in the verification email. */
export const confirmVerification = () => async (dispatch, getState) => {
  const { auth } = await dispatch(loadOnlineBackend());
  const user = await auth.refreshUser();
  if (!user.isVerified) {
    throw new BackendError('email-not-verified');
  }
  // The user may have chosen another address while the request was in flight.
  if (selectEmail(getState()) === user.email) {
    dispatch(settingsChanged({ userId: user.id }));
  }
};

/** Resolves for an unknown address too, so that the app does not reveal which have an account. */
export const sendPasswordReset = email => async (dispatch, getState) => {
  const { auth } = await dispatch(loadOnlineBackend());
  try {
    await auth.sendPasswordReset(email, getState().device.language);
  } catch (error) {
    if (error.code !== 'user-not-found') {
      throw error;
    }
  }
};

const selectSyncedIds = state =>
  selectSyncedHouseholds(state).map(({ id }) => id);

/** Removes shared households and unsent changes from the device. Works offline and never rejects. */
export const signOut =
  () =>
  async (dispatch, getState, { backend }) => {
    Object.keys(selectUploads(getState())).forEach(householdId =>
      dispatch(abortUpload(householdId)),
    );
    dispatch(removeHouseholds(selectSyncedIds(getState())));
    dispatch(settingsChanged({ userId: null }));
    dispatch(accountCleared());
    await backend
      .load()
      .then(({ auth }) => auth.signOut())
      .catch(console.warn);
  };

export const deleteAccount = () => async (dispatch, getState) => {
  await dispatch(
    runAsLeaving(
      selectSyncedIds(getState()),
      callFunction('deleteAccount', {}, DELETION_TIMEOUT_MS),
    ),
  );
  await dispatch(signOut());
  dispatch(snackbarShown({ messageKey: 'account.deleted' }));
};
