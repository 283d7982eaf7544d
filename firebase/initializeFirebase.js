import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

/**
 * Takes platform.firebase: { options, loadAuthPersistence, appName?, emulators? },
 * where emulators is { host, ports: { auth, firestore, functions } }.
 */
export const initializeFirebase = async ({
  options,
  loadAuthPersistence,
  appName,
  emulators,
}) => {
  const persistence = await loadAuthPersistence();
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  if (emulators) {
    const { host, ports } = emulators;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
      disableWarnings: true,
    });
    connectFunctionsEmulator(functions, host, ports.functions);
  }

  /** Returns a new instance once the previous one has been terminated. */
  const openFirestore = () => {
    const firestore = getFirestore(app);
    if (emulators) {
      const { host, ports } = emulators;
      connectFirestoreEmulator(firestore, host, ports.firestore);
    }
    return firestore;
  };

  return { auth, functions, openFirestore, close: () => deleteApp(app) };
};
