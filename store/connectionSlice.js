import { createSlice } from '@reduxjs/toolkit';

// What this process knows of its connection to the backend. None of it is stored.
const initialState = {
  isConfigured: false,
  isCredentialExpired: false,
  // 'connecting', 'online' or 'offline'.
  serverStatus: 'connecting',
  // The queue's current request has failed or is overdue.
  isSendStalled: false,
  // By household id: { isCurrent, isFailing, isLeaving, uploadProgress }, each optional.
  households: {},
};

const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
    connectionReset: (state, { payload }) => ({ ...initialState, ...payload }),
    householdConnectionChanged: (state, { payload }) => {
      const { householdId, ...fields } = payload;
      state.households[householdId] ??= {};
      Object.assign(state.households[householdId], fields);
    },
  },
});

export const {
  connectionChanged,
  connectionReset,
  householdConnectionChanged,
} = connectionSlice.actions;
export const connectionReducer = connectionSlice.reducer;
