import { connectionChanged } from '../../store/connectionSlice';
import { snackbarDismissed } from '../../store/noticesSlice';
import {
  selectDeferralEnd,
  selectIsEntryUndoable,
  selectNextEntry,
  selectPendingCount,
  selectQueue,
  selectUploads,
} from '../../store/syncSelectors';
import { createRetryingTask } from '../workers/retryingTask';
import { observeStore } from '../workers/storeWorker';
import { createHistoryUploader } from './historyUploader';
import { sendEntry } from './sendEntry';

/** After this long without a reply, the UI shows the household as offline. */
export const STALL_TIMEOUT_MS = 10000;

/**
 * Sends the queue, then pending history, one request at a time. A Firestore write
 * has no timeout: the SDK keeps it until it is delivered, so reissuing it would duplicate it.
 */
export const startQueueSender = (runtime, repository) => {
  const { dispatch, getState } = runtime.store;
  const uploadNextBatch = createHistoryUploader(runtime, repository);
  let isStopped = false;
  let deferralTimer;
  let stallTimer;

  const reportStall = isSendStalled =>
    !isStopped && dispatch(connectionChanged({ isSendStalled }));

  const saveAndSend = async entry => {
    await runtime.saveState();
    // During the save, the entry may have been edited or superseded.
    if (isStopped || !selectQueue(getState()).includes(entry)) {
      return;
    }
    if (selectIsEntryUndoable(getState(), entry)) {
      dispatch(snackbarDismissed());
    }
    await dispatch(sendEntry(repository, entry));
  };

  const findNextRequest = nowMs => {
    const state = getState();
    if (isStopped || !state.device.isConnected) {
      return null;
    }
    const entry = selectNextEntry(state, nowMs);
    if (entry) {
      return () => saveAndSend(entry);
    }
    const householdId = Object.keys(selectUploads(state)).find(
      id => selectPendingCount(state, id) === 0,
    );
    return householdId ? () => uploadNextBatch(householdId) : null;
  };

  const scheduleDeferredEntries = nowMs => {
    const delayMs = selectDeferralEnd(getState()) - nowMs;
    clearTimeout(deferralTimer);
    if (!isStopped && delayMs >= 0 && selectQueue(getState()).length > 0) {
      deferralTimer = setTimeout(task.requestRun, delayMs + 1);
    }
  };

  const sendAll = async () => {
    for (;;) {
      const nowMs = Date.now();
      const sendRequest = findNextRequest(nowMs);
      if (!sendRequest) {
        scheduleDeferredEntries(nowMs);
        return;
      }
      stallTimer = setTimeout(() => reportStall(true), STALL_TIMEOUT_MS);
      await sendRequest().finally(() => clearTimeout(stallTimer));
      reportStall(false);
    }
  };

  const task = createRetryingTask({
    run: sendAll,
    onSettled: failureCount => reportStall(failureCount > 0),
  });
  const unsubscribe = observeStore(
    runtime.store,
    state => [
      selectQueue(state),
      selectUploads(state),
      state.notices.snackbar,
      state.device.isConnected,
      state.device.isForeground,
      state.connection.serverStatus,
    ],
    task.requestRun,
  );

  return {
    flush: task.flush,
    stop: () => {
      isStopped = true;
      unsubscribe();
      task.stop();
      clearTimeout(deferralTimer);
      clearTimeout(stallTimer);
    },
  };
};
