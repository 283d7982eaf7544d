import clamp from 'lodash/clamp';
import {
  MAX_DURATION_MIN,
  MAX_DURATION_SEC,
  MIN_DURATION_MIN,
  MIN_DURATION_SEC,
} from './limits';
import {
  getDisplayStatus,
  getDurationSec,
  getElapsedSec,
  getTimeAtElapsed,
  resolveSession,
} from './sessionTime';

// Each transition returns its `session` argument unchanged when it does not
// apply, which makes a repeated tap or a replayed command harmless.

export const ACTIVE_STATUSES = ['running', 'paused', 'awaitingConfirm'];
export const TERMINAL_STATUSES = ['completed', 'cancelled'];

export const isActive = session => ACTIVE_STATUSES.includes(session.status);
export const isTerminal = session => TERMINAL_STATUSES.includes(session.status);

const getKind = (program, durationMin) => {
  if (durationMin === null) {
    return 'measure';
  }
  return program ? 'program' : 'countdown';
};

const isValidDuration = durationMin =>
  Number.isInteger(durationMin) &&
  durationMin >= MIN_DURATION_MIN &&
  durationMin <= MAX_DURATION_MIN;

/** durationMin defaults to that of program; null starts a Measure session. */
export const createSession = ({
  id,
  appliance,
  program = null,
  durationMin = program?.durationMin ?? null,
  note = null,
  startedBy,
  nowMs,
}) => {
  if (durationMin !== null && !isValidDuration(durationMin)) {
    throw new RangeError(
      `durationMin must be an integer from ${MIN_DURATION_MIN} to ${MAX_DURATION_MIN}, received ${durationMin}`,
    );
  }
  return {
    id,
    householdId: appliance.householdId,
    applianceId: appliance.id,
    applianceType: appliance.type,
    programId: program?.id ?? null,
    programName: program?.name ?? null,
    kind: getKind(program, durationMin),
    plannedSec: durationMin === null ? null : durationMin * 60,
    createdAt: nowMs,
    startedAt: nowMs,
    pausedAt: null,
    pausedTotalSec: 0,
    endedAt: null,
    confirmedAt: null,
    status: 'running',
    startedBy,
    note,
    shareId: null,
  };
};

/** A tombstone replaces a deleted session. householdId and createdAt locate its archive month. */
export const createTombstone = ({ id, householdId, createdAt, startedBy }) => ({
  id,
  householdId,
  createdAt,
  startedBy,
  status: 'deleted',
});

/**
 * Returns a running session whose elapsed time at nowMs is elapsedSec. The
 * interruption goes into the integer pausedTotalSec; startedAt absorbs the
 * fraction of a second that remains, and any backward change of the clock.
 */
const continueFromElapsed = (session, elapsedSec, nowMs) => {
  const interruptionMs = nowMs - getTimeAtElapsed(session, elapsedSec);
  const addedPauseSec = Math.max(0, Math.floor(interruptionMs / 1000));
  return {
    ...session,
    status: 'running',
    startedAt: session.startedAt + interruptionMs - addedPauseSec * 1000,
    pausedAt: null,
    pausedTotalSec: session.pausedTotalSec + addedPauseSec,
    endedAt: null,
  };
};

/** Sets endedAt, unless the session has already reached zero or been stopped. */
const endSession = (session, nowMs) => {
  const resolved = resolveSession(session, nowMs);
  if (resolved.endedAt !== null) {
    return resolved;
  }
  const elapsedSec = getElapsedSec(session, nowMs);
  return { ...continueFromElapsed(session, elapsedSec, nowMs), endedAt: nowMs };
};

export const applyPause = (session, nowMs) =>
  resolveSession(session, nowMs).status === 'running'
    ? {
        ...session,
        status: 'paused',
        pausedAt: getTimeAtElapsed(session, getElapsedSec(session, nowMs)),
      }
    : session;

export const applyResume = (session, nowMs) =>
  session.status === 'paused'
    ? continueFromElapsed(session, getElapsedSec(session, nowMs), nowMs)
    : session;

export const applyStop = (session, nowMs) =>
  session.kind === 'measure' && ['running', 'paused'].includes(session.status)
    ? { ...endSession(session, nowMs), status: 'awaitingConfirm' }
    : session;

/** Covers Confirm done and, before the finish, Finish now. */
export const applyCompletion = (session, nowMs) =>
  isActive(session)
    ? { ...endSession(session, nowMs), status: 'completed', confirmedAt: nowMs }
    : session;

/** Covers Cancel and, after the finish, Discard. */
export const applyCancellation = (session, nowMs) =>
  isActive(session)
    ? { ...endSession(session, nowMs), status: 'cancelled' }
    : session;

/**
 * Time added soon after the finish means that the machine kept running, so the
 * wait counts toward the duration. Once overdue, the wait counts as a pause.
 */
const getElapsedSecForAdjustment = (session, remainingSec, nowMs) => {
  const wallElapsedSec = (nowMs - getTimeAtElapsed(session, 0)) / 1000;
  const hasKeptRunning =
    getDisplayStatus(session, nowMs) === 'awaitingConfirm' &&
    wallElapsedSec + remainingSec <= MAX_DURATION_SEC;
  const elapsedSec = getElapsedSec(session, nowMs);
  return hasKeptRunning ? Math.max(wallElapsedSec, elapsedSec) : elapsedSec;
};

/** Sets the remaining time of a countdown, keeping plannedSec within its limits. */
export const applyRemainingTime = (session, remainingSec, nowMs) => {
  const { status } = resolveSession(session, nowMs);
  const isReducingFinished = status === 'awaitingConfirm' && remainingSec <= 0;
  if (!isActive(session) || session.plannedSec === null || isReducingFinished) {
    return session;
  }
  const elapsedSec = getElapsedSecForAdjustment(session, remainingSec, nowMs);
  // Rounding to milliseconds first keeps float error from costing a second.
  const totalMs = Math.round((elapsedSec + Math.max(remainingSec, 0)) * 1000);
  const plannedSec = clamp(
    Math.floor(totalMs / 1000),
    MIN_DURATION_SEC,
    MAX_DURATION_SEC,
  );
  if (plannedSec === session.plannedSec) {
    return session;
  }
  if (status === 'paused' && plannedSec > elapsedSec) {
    return { ...session, plannedSec };
  }
  return { ...continueFromElapsed(session, elapsedSec, nowMs), plannedSec };
};

/** Moves the start earlier by offsetSec. A countdown that has thereby run out is finished. */
export const applyBackdate = (session, offsetSec, nowMs) => {
  const { status } = resolveSession(session, nowMs);
  if (!['running', 'paused'].includes(status) || offsetSec <= 0) {
    return session;
  }
  const backdated = {
    ...session,
    startedAt: session.startedAt - offsetSec * 1000,
  };
  const unpaused = { ...backdated, status: 'running', pausedAt: null };
  const hadFinishedBeforePause =
    status === 'paused' &&
    resolveSession(unpaused, session.pausedAt).status === 'awaitingConfirm';
  return hadFinishedBeforePause ? unpaused : backdated;
};

/** Returns the duration as a program stores it: the nearest minute, at least 1. */
export const getRoundedDurationMin = session =>
  Math.max(MIN_DURATION_MIN, Math.round(getDurationSec(session) / 60));

/** Returns the UTC month of createdAt, such as "2027-01". Neither ever changes. */
export const getArchiveMonth = session =>
  new Date(session.createdAt).toISOString().slice(0, 7);
