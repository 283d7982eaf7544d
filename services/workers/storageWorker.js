import { persistStore } from 'redux-persist';
import { STORED_SLICES } from '../../store/storedState';
import { observeStore } from './storeWorker';

/** Resolves to the worker once the store holds the loaded state. */
export const startStorageWorker = async (store, stateStorage) => {
  const persistor = await new Promise(resolve => {
    const created = persistStore(store, null, () => resolve(created));
  });
  // redux-persist otherwise writes from a timer, which a suspended app never fires.
  const unsubscribe = observeStore(
    store,
    state => STORED_SLICES.map(name => state[name]),
    () => persistor.flush(),
  );
  return {
    flush: stateStorage.flush,
    stop: () => {
      unsubscribe();
      persistor.pause();
      stateStorage.stop();
    },
  };
};
