import { selectActiveSessions } from '../../store/selectors';
import {
  selectProgramsByRecentUse,
  selectTitledAppliances,
} from '../../store/snapshotSelectors';
import { processPendingCommands } from '../commandService';
import { publishSnapshot } from '../snapshotService';
import { createRetryingTask } from './retryingTask';
import { startStoreWorker } from './storeWorker';

/** Keeps the native snapshot equal to the state, and applies the commands that native code enqueues. */
export const startSystemWorker = runtime => {
  const snapshotWorker = startStoreWorker({
    store: runtime.store,
    selectInputs: state => [
      selectActiveSessions(state),
      selectTitledAppliances(state),
      selectProgramsByRecentUse(state),
      state.settings.reminderModes,
      state.device.language,
    ],
    reconcile: () => publishSnapshot(runtime),
  });

  const commandTask = createRetryingTask({
    run: () => processPendingCommands(runtime),
  });
  const unsubscribe = runtime.platform.systemIntegration.subscribeToCommands(
    commandTask.requestRun,
  );
  commandTask.requestRun();

  return {
    flush: async () => {
      const areCommandsProcessed = await commandTask.flush();
      return (await snapshotWorker.flush()) && areCommandsProcessed;
    },
    stop: () => {
      unsubscribe();
      commandTask.stop();
      snapshotWorker.stop();
    },
  };
};
