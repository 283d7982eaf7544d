import sortBy from 'lodash/sortBy';
import { applyCompletion } from './session';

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

/** Applies another member's confirmation, which outranks a cancellation that arrived first. */
export const applyConfirmation = (session, confirmedAt) =>
  session.status === 'cancelled'
    ? { ...session, status: 'completed', confirmedAt }
    : applyCompletion(session, confirmedAt);

/** Returns the session that stays active among concurrent starts on one appliance. */
export const findLatestSession = sessions =>
  sortBy(sessions, ['startedAt', 'id']).pop();
