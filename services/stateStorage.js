import { StoredDataError } from '../models/storedData';
import {
  parseStoredState,
  serializeStoredState,
  STATE_KEY,
} from '../store/storedState';
import {
  createRetryingTask,
  PERSISTENT_FAILURE_COUNT,
} from './workers/retryingTask';

/**
 * The storage engine for redux-persist, which neither orders its writes nor
 * retries or reports a failed one.
 */
export const createStateStorage = ({ storage, onFailingChange }) => {
  let loadedState;
  let latestState;

  const writeTask = createRetryingTask({
    run: () => storage.setItem(STATE_KEY, serializeStoredState(latestState)),
    onSettled: failureCount =>
      onFailingChange(failureCount >= PERSISTENT_FAILURE_COUNT),
  });

  return {
    /** Must succeed before persistStore is called. Throws a StoredDataError. */
    loadState: async () => {
      const text = await storage.getItem(STATE_KEY).catch(error => {
        throw new StoredDataError('unreadable', STATE_KEY, error);
      });
      loadedState = text === null ? undefined : parseStoredState(text);
    },

    /** Moves a corrupt state to a key of its own, so that the app can start empty. */
    quarantineState: async () => {
      const text = await storage.getItem(STATE_KEY);
      await storage.setItem(`corrupt:${Date.now()}`, text);
      await storage.removeItem(STATE_KEY);
    },

    getLoadedState: async () => loadedState,

    setItem: (key, state) => {
      latestState = { ...state };
      return writeTask.requestRun();
    },

    flush: writeTask.flush,
    stop: writeTask.stop,
  };
};
