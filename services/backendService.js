import { BackendError } from '../models/backendError';

/** Deleting a household, or an account with several, removes every session first. */
export const DELETION_TIMEOUT_MS = 60000;

/** Returns runtime.backend, which evaluates the Firebase SDK at the first call of `load`. */
export const createBackendLoader = configuration => {
  let backendPromise = null;
  return {
    load: () => {
      backendPromise ??= import('../repositories/backend')
        .then(({ createBackend }) => createBackend(configuration))
        .catch(error => {
          backendPromise = null;
          throw error;
        });
      return backendPromise;
    },
    close: () =>
      backendPromise?.then(backend => backend.close()).catch(console.warn),
  };
};

/** Resolves to the backend, or rejects at once if the device is offline. */
export const loadOnlineBackend =
  () =>
  async (dispatch, getState, { backend, platform }) => {
    if (!platform.firebase || !getState().device.isConnected) {
      throw new BackendError('unavailable');
    }
    return backend.load();
  };

/** Resolves to the result of the callable `name`, or rejects with a BackendError. */
export const callFunction = (name, data, timeoutMs) => async dispatch => {
  const backend = await dispatch(loadOnlineBackend());
  try {
    return await backend.callFunction(name, data, timeoutMs);
  } catch (error) {
    if (error.code === 'unauthenticated') {
      // The SDK notices a revoked credential only when it renews the token.
      backend.auth.refreshUser().catch(console.warn);
    }
    throw error;
  }
};
