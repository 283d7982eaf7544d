import {
  getEffectiveTime,
  isExpired,
  isValidCommand,
  sortCommands,
} from '../models/command';
import { isActive } from '../models/session';
import { isAwaitingConfirm } from '../models/sessionTime';
import { raceTimeout } from '../models/timeout';
import {
  selectActiveSession,
  selectProgram,
  selectSession,
} from '../store/selectors';
import { selectTitledAppliance } from '../store/snapshotSelectors';
import { selectSyncStatus } from '../store/syncSelectors';
import { commandProcessed, selectCommandResult } from '../store/systemSlice';
import { confirmSession } from './sessionService';
import { getProgramTitle, publishSnapshot } from './snapshotService';
import { startSession } from './startService';
import { observeStore } from './workers/storeWorker';

/** The name under which android/ starts the Headless JS task. */
export const COMMAND_TASK_NAME = 'ProcessSystemCommands';

export const SYNC_TIMEOUT_MS = 3000;
const EXPIRY_MARGIN_MS = 1000;

const buildSuccess = message => ({ isApplied: true, message });
const buildRefusal = message => ({ isApplied: false, message });

const applyStart =
  (programId, atMs) =>
  (dispatch, getState, { i18n: { t }, selectFormatters }) => {
    const state = getState();
    const program = selectProgram(state, programId);
    const appliance = selectTitledAppliance(state, program?.applianceId);
    if (!appliance) {
      return buildRefusal(t('system.results.programDeleted'));
    }
    if (!dispatch(startSession({ applianceId: appliance.id, program, atMs }))) {
      const activeSession = selectActiveSession(state, appliance.id);
      const messageKey = isAwaitingConfirm(activeSession, atMs)
        ? 'system.results.awaitingConfirm'
        : 'system.results.busy';
      return buildRefusal(t(messageKey, { appliance: appliance.title }));
    }
    const title = getProgramTitle(state, program, t);
    if (program.durationMin === null) {
      return buildSuccess(t('system.results.startedMeasure', { title }));
    }
    const { formatSpokenDuration } = selectFormatters(state);
    const duration = formatSpokenDuration(program.durationMin * 60);
    return buildSuccess(t('system.results.started', { duration, title }));
  };

const applyConfirmation =
  (sessionId, atMs) =>
  (dispatch, getState, { i18n: { t } }) => {
    const session = selectSession(getState(), sessionId);
    if (!session || !isActive(session)) {
      return buildRefusal(t('system.results.sessionEnded'));
    }
    return dispatch(confirmSession(sessionId, { atMs }))
      ? buildSuccess(t('system.results.confirmed'))
      : buildRefusal(t('system.results.notFinished'));
  };

const COMMAND_HANDLERS = {
  startProgram: applyStart,
  confirmSession: applyConfirmation,
};

/**
 * Applies `command` unless it has been applied before, and returns { isApplied, message }.
 * It is synchronous, so the effect and the result go into the same storage write.
 */
const applyCommandOnce =
  command =>
  (dispatch, getState, { i18n: { t } }) => {
    const nowMs = Date.now();
    const storedResult = selectCommandResult(getState(), command.id);
    if (storedResult) {
      return storedResult;
    }
    if (!isValidCommand(command) || isExpired(command, nowMs)) {
      return buildRefusal(t('system.labels.commandFailed'));
    }
    const { id, type, targetId, expiresAtMs } = command;
    const atMs = getEffectiveTime(command, nowMs);
    const outcome = dispatch(COMMAND_HANDLERS[type](targetId, atMs));
    const result = { commandId: id, expiresAtMs, ...outcome };
    dispatch(commandProcessed({ result, nowMs }));
    return result;
  };

/**
 * After a background launch, the stored state lacks the sessions that other members
 * have started since. A start that ignored one would replace it on the server.
 */
const waitForHouseholdSync = (store, { expiresAtMs, targetId }) => {
  const householdId = selectProgram(store.getState(), targetId)?.householdId;
  const selectIsSyncing = state =>
    selectSyncStatus(state, householdId) === 'syncing';
  const timeoutMs = Math.min(
    SYNC_TIMEOUT_MS,
    expiresAtMs - EXPIRY_MARGIN_MS - Date.now(),
  );
  let unsubscribe;
  const syncEnded = new Promise(resolve => {
    unsubscribe = observeStore(
      store,
      state => [selectIsSyncing(state)],
      () => !selectIsSyncing(store.getState()) && resolve(),
    );
  });
  return raceTimeout(syncEnded, timeoutMs).finally(unsubscribe);
};

/** Rejects, and leaves the command in the native queue, if its effect could not be saved. */
export const processPendingCommands = async runtime => {
  const { systemIntegration } = runtime.platform;
  const commands = await systemIntegration.getPendingCommands();
  for (const command of sortCommands(commands)) {
    if (command.type === 'startProgram') {
      await waitForHouseholdSync(runtime.store, command);
    }
    const result = runtime.store.dispatch(applyCommandOnce(command));
    await runtime.saveState();
    // In the background, iOS starts a live activity only while the intent still waits.
    // The system worker retries a failure.
    await publishSnapshot(runtime).catch(console.warn);
    await systemIntegration.acknowledgeCommand(command.id, result);
  }
};

/** The Headless JS task. In a hidden app, Android stops timers and may freeze the process as soon as it resolves. */
export const handleCommandTask = async runtime => {
  if (await runtime.launch()) {
    await processPendingCommands(runtime);
    await runtime.flush();
  }
};
