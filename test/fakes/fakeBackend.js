import { BackendError } from '../../models/backendError';
import { awaitRequest } from '../../repositories/request';

export const FAKE_USER = { id: 'ana', email: 'ana@example.test' };
export const FAKE_PASSWORD = 'right-password';

const neverSettle = () => new Promise(() => {});
const observeNothing = () => () => {};

/**
 * A stand-in for repositories/backend.js, for the states of the screens. Its
 * Firestore never answers. Assign `functions` entries to answer callables.
 */
export const createFakeBackend = ({ userId = null } = {}) => {
  const listeners = new Set();
  const server = { functions: {}, isVerified: true };
  let currentUserId = userId;

  const setUserId = id => {
    currentUserId = id;
    listeners.forEach(listener => listener(id));
  };
  const signIn = async () => {
    setUserId(FAKE_USER.id);
    return { ...FAKE_USER, isVerified: server.isVerified };
  };

  return {
    server,
    auth: {
      signInWithToken: signIn,
      signInWithPassword: (email, password) =>
        password === FAKE_PASSWORD
          ? signIn()
          : Promise.reject(new BackendError('invalid-credential')),
      createAccount: () => {
        server.isVerified = false;
        return signIn();
      },
      refreshUser: signIn,
      sendVerificationEmail: async () => {},
      sendPasswordReset: async () => {},
      signOut: async () => setUserId(null),
      observeUserId: listener => {
        listeners.add(listener);
        listener(currentUserId);
        return () => listeners.delete(listener);
      },
    },
    callFunction: (name, data) =>
      awaitRequest((server.functions[name] ?? neverSettle)(data)),
    openHouseholdRepository: () => ({
      observeHouseholds: observeNothing,
      observeCollection: observeNothing,
      writeEntry: neverSettle,
      reconnect: async () => {},
      close: async () => {},
    }),
    close: async () => {},
  };
};
