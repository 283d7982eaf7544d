import { MAX_DURATION_SEC, OVERDUE_AFTER_SEC } from './limits';

/** A Measure session has no plannedSec and stops itself at MAX_DURATION_SEC. */
const getLimitSec = session => session.plannedSec ?? MAX_DURATION_SEC;

/** Returns the instant at which the elapsed time is elapsedSec, given the pauses so far. */
export const getTimeAtElapsed = (session, elapsedSec) =>
  session.startedAt + Math.round((session.pausedTotalSec + elapsedSec) * 1000);

/** Returns fractional seconds, excluding pauses, clamped so that a wrong clock cannot leave the range. */
export const getElapsedSec = (session, nowMs) => {
  const referenceMs = session.endedAt ?? session.pausedAt ?? nowMs;
  const elapsedSec = (referenceMs - getTimeAtElapsed(session, 0)) / 1000;
  return Math.min(Math.max(elapsedSec, 0), getLimitSec(session));
};

/** Returns the duration of a session that has endedAt. */
export const getDurationSec = session =>
  getElapsedSec(session, session.endedAt);

/** Returns fractional seconds, or null for a Measure session. */
export const getRemainingSec = (session, nowMs) =>
  session.plannedSec === null
    ? null
    : session.plannedSec - getElapsedSec(session, nowMs);

/** Returns the whole seconds on the timer. A countdown rounds up, so it shows zero only when finished. */
export const getDisplaySec = (session, nowMs) =>
  session.plannedSec === null
    ? Math.floor(getElapsedSec(session, nowMs))
    : Math.ceil(getRemainingSec(session, nowMs));

/** Returns the elapsed fraction from 0 to 1, or null for a Measure session. */
export const getProgress = (session, nowMs) =>
  session.plannedSec === null
    ? null
    : getElapsedSec(session, nowMs) / session.plannedSec;

/** Returns the actual or estimated finish, or null while paused or measuring. */
export const getFinishAt = session => {
  if (session.endedAt !== null) {
    return session.endedAt;
  }
  return session.plannedSec === null || session.pausedAt !== null
    ? null
    : getTimeAtElapsed(session, session.plannedSec);
};

/**
 * Returns the session as of nowMs. Reaching zero is never written to storage,
 * so every reader of status or endedAt of an active session calls this first.
 */
export const resolveSession = (session, nowMs) => {
  const limitAt = getTimeAtElapsed(session, getLimitSec(session));
  return session.status === 'running' && nowMs >= limitAt
    ? { ...session, status: 'awaitingConfirm', endedAt: limitAt }
    : session;
};

/** Returns the resolved status, or 'overdue', or 'idle' when session is undefined. */
export const getDisplayStatus = (session, nowMs) => {
  if (!session) {
    return 'idle';
  }
  const { status, endedAt } = resolveSession(session, nowMs);
  const isOverdue =
    status === 'awaitingConfirm' && nowMs >= endedAt + OVERDUE_AFTER_SEC * 1000;
  return isOverdue ? 'overdue' : status;
};

export const isAwaitingConfirm = (session, nowMs) =>
  resolveSession(session, nowMs).status === 'awaitingConfirm';

export const isAutoStopped = session =>
  session.plannedSec === null && getDurationSec(session) >= MAX_DURATION_SEC;
