import sortBy from 'lodash/sortBy';
import { applyCompletion } from './session';
import { getTimeAtElapsed } from './sessionTime';

// firestore.rules repeats this order in getStatusRank.
const STATUS_RANKS = {
  running: 0,
  paused: 0,
  awaitingConfirm: 0,
  cancelled: 1,
  completed: 2,
  deleted: 3,
};

/** True when a write of `next` takes effect over `current`, two versions of one session. */
export const canOverwriteSession = (current, next) =>
  STATUS_RANKS[current.status] === 0 ||
  STATUS_RANKS[next.status] > STATUS_RANKS[current.status];

/**
 * Applies another member's confirmation, which outranks a cancellation that
 * arrived first. That member's clock may be behind the starter's, and must not
 * move the start.
 */
export const applyConfirmation = (session, tappedAt) => {
  const confirmedAt = Math.max(
    tappedAt,
    session.pausedAt ?? getTimeAtElapsed(session, 0),
  );
  if (session.status === 'cancelled') {
    return { ...session, status: 'completed', confirmedAt };
  }
  return applyCompletion(session, confirmedAt);
};

/** Returns the session that stays active among concurrent starts on one appliance. */
export const findLatestSession = sessions =>
  sortBy(sessions, ['startedAt', 'id']).pop();
