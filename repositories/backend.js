import { httpsCallable } from 'firebase/functions';
import { initializeFirebase } from '../firebase/initializeFirebase';
import { createAuthRepository } from './authRepository';
import { createHouseholdRepository } from './householdRepository';
import { awaitRequest, REQUEST_TIMEOUT_MS } from './request';

/** Importing this module evaluates the Firebase SDK, so only services/backendService.js does, lazily. */
export const createBackend = async configuration => {
  const firebase = await initializeFirebase(configuration);
  return {
    auth: createAuthRepository(firebase.auth),

    callFunction: async (name, data, timeout = REQUEST_TIMEOUT_MS) => {
      const callable = httpsCallable(firebase.functions, name, { timeout });
      // The SDK's own timeout starts only after it has obtained a token.
      return (await awaitRequest(callable(data), timeout)).data;
    },

    openHouseholdRepository: () =>
      createHouseholdRepository(firebase.openFirestore()),

    close: firebase.close,
  };
};
