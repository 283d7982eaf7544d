import { isActive } from '../models/session';
import {
  findEntry,
  isOwnSession,
  isSuperseded,
  removeEntry,
  upsertEntry,
} from '../models/syncQueue';
import { changesCommitted, changesReceived } from './entitiesSlice';
import { selectAppliance, selectHousehold, selectUserId } from './selectors';

/** A deleted history row may exist only in the archive; its undo record has a copy. */
const findPreviousValue = (previousState, { collection, id, value }, undo) =>
  previousState.entities[collection][id] ??
  (value?.status === 'deleted'
    ? undo?.sessions.find(session => session.id === id)
    : null) ??
  null;

/**
 * Deleting an appliance leaves its active session to the server's cascade,
 * which keeps the session if a member has completed it meanwhile.
 */
const isCascade = (state, { value }, previousValue) =>
  value?.status === 'deleted' &&
  previousValue !== null &&
  isActive(previousValue) &&
  !selectAppliance(state, previousValue.applianceId);

/** True after Undo has restored a session that the user cannot, or need not, write. */
const isUnsendable = (entry, userId) =>
  entry.collection === 'sessions' &&
  entry.serverValue !== null &&
  (isSuperseded(entry, entry.serverValue) ||
    (isActive(entry.value) && !isOwnSession(entry.value, userId)));

/** Returns the queue with the committed changes, and the changes that restore unsendable ones. */
const enqueueChanges = (previousState, state, { changes, undoNotice }) => {
  let { queue } = state.sync;
  const restoringChanges = [];
  changes.forEach(change => {
    const previous = findPreviousValue(previousState, change, undoNotice?.undo);
    const householdId = (change.value ?? previous)?.householdId ?? change.id;
    if (!selectHousehold(state, householdId)?.isShared) {
      return;
    }
    const existing = findEntry(queue, change);
    const serverValue = existing ? existing.serverValue : previous;
    const entry = { ...change, householdId, serverValue };
    if (isCascade(state, change, previous)) {
      queue = removeEntry(queue, entry);
    } else if (isUnsendable(entry, selectUserId(state))) {
      queue = removeEntry(queue, entry);
      restoringChanges.push({ ...change, value: serverValue });
    } else {
      queue = upsertEntry(queue, entry);
    }
  });
  return { queue, changes: restoringChanges };
};

/** Queues the user's changes to shared households in the action that commits them, so both are saved together. */
export const withSyncQueue = reducer => (previousState, action) => {
  const state = reducer(previousState, action);
  if (!changesCommitted.match(action)) {
    return state;
  }
  const result = enqueueChanges(previousState, state, action.payload);
  return result.queue === state.sync.queue
    ? state
    : reducer(state, changesReceived(result));
};
