import { nanoid } from '@reduxjs/toolkit';
import { hasDeviatedFromProgram, hasMeasuredDuration } from '../models/program';
import { getRoundedDurationMin } from '../models/session';
import {
  buildDeleteChange,
  buildSaveChange,
  changesCommitted,
} from '../store/entitiesSlice';
import {
  offerDismissed,
  offerShown,
  snackbarShown,
} from '../store/noticesSlice';
import {
  selectAppliance,
  selectIsOwner,
  selectProgram,
} from '../store/selectors';

/** Updates the program with `id`, or creates one. Returns it, or null if its appliance is gone. */
export const saveProgram =
  ({ id, applianceId, name, durationMin }) =>
  (dispatch, getState) => {
    const appliance = selectAppliance(getState(), applianceId);
    if (!appliance) {
      return null;
    }
    const existing = selectProgram(getState(), id);
    const program = {
      id: existing?.id ?? nanoid(),
      householdId: appliance.householdId,
      applianceId,
      name,
      durationMin,
      createdAt: existing?.createdAt ?? Date.now(),
    };
    dispatch(
      changesCommitted({ changes: [buildSaveChange('programs', program)] }),
    );
    return program;
  };

export const deleteProgram = programId => dispatch =>
  dispatch(
    changesCommitted({ changes: [buildDeleteChange('programs', programId)] }),
  );

/** Offers to save the duration of a completed session, if that would add or correct a program. */
export const offerProgramDuration = session => (dispatch, getState) => {
  const state = getState();
  const program = selectProgram(state, session.programId);
  const isUseful =
    hasMeasuredDuration(session) || hasDeviatedFromProgram(session, program);
  if (isUseful && selectIsOwner(state, session.householdId)) {
    dispatch(offerShown(session));
  }
};

/** Saves `fields` as a program in answer to an offer, and says so. Returns the result of saveProgram. */
export const saveOfferedProgram = fields => dispatch => {
  dispatch(offerDismissed());
  const program = dispatch(saveProgram(fields));
  if (program) {
    dispatch(
      snackbarShown({
        messageKey: 'snackbar.programSaved',
        values: { name: fields.name },
      }),
    );
  }
  return program;
};

export const updateProgramDuration = session => (dispatch, getState) =>
  dispatch(
    saveOfferedProgram({
      ...selectProgram(getState(), session.programId),
      durationMin: getRoundedDurationMin(session),
    }),
  );
