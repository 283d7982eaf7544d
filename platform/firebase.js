import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import options from '../firebase/options.json';

/** Credentials have a database of their own, which device backups exclude. */
export const loadAuthPersistence = async () => {
  const { getReactNativePersistence } = await import('firebase/auth');
  return getReactNativePersistence(createAsyncStorage('credentials'));
};

/** null while firebase/options.json names no project: the app then runs in local mode. */
export const firebasePlatform = options.projectId
  ? { options, loadAuthPersistence }
  : null;
