import { createSlice } from '@reduxjs/toolkit';

// Kept in the store, not in components, so that it survives a fold or rotation.
const initialState = {
  selectedApplianceId: null,
  openSessionId: null,
  // Counts requests to show the selection, which may come from outside the Home tab.
  selectionRequestCount: 0,
  // The edited fields of each form, by form key.
  drafts: {},
};

const uiSlice = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    applianceSelected: (state, { payload: { applianceId, sessionId } }) => {
      state.selectedApplianceId = applianceId;
      state.openSessionId = sessionId ?? null;
      state.selectionRequestCount += 1;
    },
    sessionClosed: state => {
      state.openSessionId = null;
    },
    selectionCleared: state => {
      state.selectedApplianceId = null;
      state.openSessionId = null;
    },
    draftChanged: (state, { payload: { key, fields } }) => {
      state.drafts[key] = { ...state.drafts[key], ...fields };
    },
    draftCleared: (state, { payload: key }) => {
      delete state.drafts[key];
    },
  },
});

export const {
  applianceSelected,
  draftChanged,
  draftCleared,
  selectionCleared,
  sessionClosed,
} = uiSlice.actions;
export const uiReducer = uiSlice.reducer;
