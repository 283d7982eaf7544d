import {
  applyBackdate,
  applyCancellation,
  applyCompletion,
  applyPause,
  applyRemainingTime,
  applyResume,
  applyStop,
  createTombstone,
  isActive,
} from '../models/session';
import { getRemainingSec, isAwaitingConfirm } from '../models/sessionTime';
import {
  selectAppliance,
  selectCanDeleteSession,
  selectIsStarter,
  selectSession,
} from '../store/selectors';
import { offerProgramDuration } from './programService';
import { commitSessionUpdates } from './undoService';

/**
 * Applies transition(session, atMs) to an active session. Returns the result,
 * or null when nothing changed or the user's role forbids the change.
 */
const updateSession =
  (sessionId, transition, options = {}) =>
  (dispatch, getState) => {
    const { atMs = Date.now(), isOpenToMembers, undoMessageKey } = options;
    const state = getState();
    const before = selectSession(state, sessionId);
    const isAllowed =
      before &&
      isActive(before) &&
      (isOpenToMembers || selectIsStarter(state, before));
    const after = isAllowed ? transition(before, atMs) : before;
    if (after === before) {
      return null;
    }
    const undoMessage = undoMessageKey && {
      messageKey: undoMessageKey,
      values: { name: selectAppliance(state, before.applianceId)?.name },
    };
    dispatch(commitSessionUpdates([{ before, after }], undoMessage));
    return after;
  };

export const pauseSession = sessionId => updateSession(sessionId, applyPause);

export const resumeSession = sessionId => updateSession(sessionId, applyResume);

export const stopSession = sessionId => updateSession(sessionId, applyStop);

export const cancelSession = sessionId =>
  updateSession(sessionId, applyCancellation, {
    undoMessageKey: 'snackbar.cancelled',
  });

const completeSession = (sessionId, transition, atMs) => dispatch => {
  const completed = dispatch(
    updateSession(sessionId, transition, {
      atMs,
      isOpenToMembers: true,
      undoMessageKey: 'snackbar.confirmed',
    }),
  );
  if (completed) {
    dispatch(offerProgramDuration(completed));
  }
  return completed;
};

/** Completes the session only if it awaited confirmation at atMs, which defaults to now. */
export const confirmSession = (sessionId, { atMs } = {}) =>
  completeSession(
    sessionId,
    (session, nowMs) =>
      isAwaitingConfirm(session, nowMs)
        ? applyCompletion(session, nowMs)
        : session,
    atMs,
  );

/** Completes the session before its finish, with its real duration. */
export const finishSession = sessionId =>
  completeSession(sessionId, applyCompletion);

/** Pass either deltaSec, which is added to the remaining time, or remainingSec. */
export const adjustSessionDuration = (sessionId, { deltaSec, remainingSec }) =>
  updateSession(sessionId, (session, nowMs) =>
    applyRemainingTime(
      session,
      remainingSec ?? getRemainingSec(session, nowMs) + deltaSec,
      nowMs,
    ),
  );

export const backdateSession = (sessionId, offsetSec) =>
  updateSession(sessionId, (session, nowMs) =>
    applyBackdate(session, offsetSec, nowMs),
  );

export const setSessionNote = (sessionId, note) =>
  updateSession(sessionId, session => ({ ...session, note }));

/** Takes the session itself, because a history row may come from the archive. */
export const deleteSession = session => (dispatch, getState) => {
  if (selectCanDeleteSession(getState(), session)) {
    dispatch(
      commitSessionUpdates(
        [{ before: session, after: createTombstone(session) }],
        { messageKey: 'snackbar.sessionDeleted' },
      ),
    );
  }
};
