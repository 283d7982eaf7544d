import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isActive } from '../models/session';
import { changesCommitted, changesReceived } from './entitiesSlice';

const initialState = {
  // { messageKey, values?, undo?: { sessions, expiresAt } }
  snackbar: null,
  // A completed session whose duration can be saved to a program.
  offeredSession: null,
};

/** True when `change` removes, or starts again, what restoredSession would return to. */
const isInConflict = (restoredSession, { collection, id, value }) => {
  if (value === null) {
    return [restoredSession.householdId, restoredSession.applianceId].includes(
      id,
    );
  }
  return (
    collection === 'sessions' &&
    id !== restoredSession.id &&
    isActive(value) &&
    isActive(restoredSession) &&
    value.applianceId === restoredSession.applianceId
  );
};

const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    snackbarShown: (state, { payload }) => {
      state.snackbar = payload;
    },
    snackbarDismissed: state => {
      state.snackbar = null;
    },
    offerShown: (state, { payload: session }) => {
      state.offeredSession = session;
    },
    offerDismissed: state => {
      state.offeredSession = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(changesCommitted, changesReceived),
      (state, { payload: { changes, undoNotice } }) => {
        const isUndoWithdrawn = state.snackbar?.undo?.sessions.some(session =>
          changes.some(change => isInConflict(session, change)),
        );
        if (undoNotice || isUndoWithdrawn) {
          state.snackbar = undoNotice ?? null;
        }
        const isOfferWithdrawn = changes.some(
          ({ id, value }) =>
            id === state.offeredSession?.id && value?.status !== 'completed',
        );
        if (isOfferWithdrawn) {
          state.offeredSession = null;
        }
      },
    ),
});

export const { offerDismissed, offerShown, snackbarDismissed, snackbarShown } =
  noticesSlice.actions;
export const noticesReducer = noticesSlice.reducer;
