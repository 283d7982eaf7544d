import { canOverwriteSession } from './conflict';
import { LOCAL_USER_ID } from './household';

// The queue holds at most one entry per document, oldest first. An entry is
// { collection, householdId, id, value, serverValue }: the state to write and
// the server's last known copy. Either is null for an absent document.

const isSameDocument = (first, second) =>
  first.collection === second.collection && first.id === second.id;

export const findEntry = (queue, document) =>
  queue.find(entry => isSameDocument(entry, document));

export const removeEntry = (queue, document) =>
  queue.filter(entry => !isSameDocument(entry, document));

/** An entry that replaces another keeps its index, so a start never overtakes the previous session's end. */
export const upsertEntry = (queue, entry) =>
  findEntry(queue, entry)
    ? queue.map(other => (isSameDocument(other, entry) ? entry : other))
    : [...queue, entry];

/** Archived sessions of a newly shared household carry LOCAL_USER_ID until they are read back. */
export const isOwnSession = (session, userId) =>
  [userId, LOCAL_USER_ID].includes(session.startedBy);

/** True when the server's copy, serverValue, wins over entry, which is then not sent. */
export const isSuperseded = (entry, serverValue) => {
  if (entry.collection === 'sessions') {
    return (
      serverValue !== null && !canOverwriteSession(serverValue, entry.value)
    );
  }
  const isEdit = entry.value !== null && entry.serverValue !== null;
  return isEdit && serverValue === null;
};

/**
 * Merges remoteChanges, each { collection, id, value }, with the queue. Returns
 * the new queue and the changes that no remaining entry overlays.
 */
export const rebaseQueue = (initialQueue, remoteChanges) => {
  let queue = initialQueue;
  const changes = remoteChanges.flatMap(change => {
    const entry = findEntry(queue, change);
    if (!entry) {
      return [change];
    }
    if (isSuperseded(entry, change.value)) {
      queue = removeEntry(queue, entry);
      return [change];
    }
    queue = upsertEntry(queue, { ...entry, serverValue: change.value });
    const hasLink = entry.value?.shareId !== undefined && change.value !== null;
    return hasLink
      ? [
          {
            ...change,
            value: { ...entry.value, shareId: change.value.shareId },
          },
        ]
      : [];
  });
  return { queue, changes };
};

/**
 * Returns the queue and the changes to show once the server has accepted
 * sentEntry. `result` is the server's copy, if the reply had one.
 */
export const acknowledgeEntry = (queue, sentEntry, result) => {
  const entry = findEntry(queue, sentEntry);
  if (!entry) {
    return { queue, changes: [] };
  }
  const { collection, id, value } = sentEntry;
  if (entry.value === value) {
    return {
      queue: removeEntry(queue, entry),
      changes: result ? [{ collection, id, value: result }] : [],
    };
  }
  return rebaseQueue(queue, [{ collection, id, value: result ?? value }]);
};
