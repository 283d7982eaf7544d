import { nanoid } from '@reduxjs/toolkit';
import { getActorId } from '../models/household';
import {
  applyBackdate,
  applyCompletion,
  createSession,
} from '../models/session';
import { isAwaitingConfirm } from '../models/sessionTime';
import {
  selectActiveSession,
  selectAppliance,
  selectHousehold,
  selectLastTimer,
  selectNextDryer,
  selectSession,
  selectUserId,
} from '../store/selectors';
import { reminderModeChanged } from '../store/settingsSlice';
import { offerProgramDuration } from './programService';
import { openAppliance } from './selectionService';
import { confirmSession } from './sessionService';
import { commitSessionUpdates } from './undoService';

/**
 * Starts `program`, a countdown of durationMin, or a Measure session without
 * either. `confirmedSession`, which must await confirmation, is completed in
 * the same action. Returns the new session, or null if the appliance is busy or gone.
 */
export const startSession =
  ({
    applianceId,
    program,
    durationMin,
    note,
    backdateSec = 0,
    confirmedSession,
    isUndoable = false,
    atMs = Date.now(),
  }) =>
  (dispatch, getState) => {
    const state = getState();
    const appliance = selectAppliance(state, applianceId);
    const activeSession = selectActiveSession(state, applianceId);
    const previous = selectSession(state, confirmedSession?.id);
    const isConfirming = Boolean(previous) && isAwaitingConfirm(previous, atMs);
    const isBusy =
      activeSession && !(isConfirming && activeSession === previous);
    if (!appliance || isBusy) {
      return null;
    }

    const household = selectHousehold(state, appliance.householdId);
    const created = createSession({
      id: nanoid(),
      appliance,
      program,
      durationMin,
      note,
      startedBy: getActorId(household, selectUserId(state)),
      nowMs: atMs,
    });
    const session = applyBackdate(created, backdateSec, atMs);
    const completed = isConfirming && applyCompletion(previous, atMs);

    dispatch(reminderModeChanged({ sessionId: session.id, mode: 'appliance' }));
    dispatch(
      commitSessionUpdates(
        [
          ...(completed ? [{ before: previous, after: completed }] : []),
          { after: session },
        ],
        isUndoable
          ? { messageKey: 'snackbar.started', values: { name: appliance.name } }
          : undefined,
      ),
    );
    if (completed) {
      dispatch(offerProgramDuration(completed));
    }
    return session;
  };

/** Repeats the appliance's last timer, or opens the appliance when it has none. */
export const startLastTimer =
  (applianceId, options) => (dispatch, getState) => {
    const lastTimer = selectLastTimer(getState(), applianceId);
    if (!lastTimer) {
      dispatch(openAppliance(applianceId));
      return null;
    }
    return dispatch(
      startSession({ applianceId, ...lastTimer, isUndoable: true, ...options }),
    );
  };

/** Confirms a washer's session and moves its load, with the note, to the idle dryer. */
export const confirmAndStartDryer = sessionId => (dispatch, getState) => {
  const state = getState();
  const session = selectSession(state, sessionId);
  const dryer = selectNextDryer(state, session?.applianceId);
  if (!dryer || !isAwaitingConfirm(session, Date.now())) {
    return;
  }
  const dryerSession = dispatch(
    startLastTimer(dryer.id, { confirmedSession: session, note: session.note }),
  );
  if (dryerSession) {
    dispatch(openAppliance(dryer.id, dryerSession.id));
  } else {
    dispatch(confirmSession(sessionId));
  }
};
