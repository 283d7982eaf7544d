import { createSlice } from '@reduxjs/toolkit';
import { sessionsImported } from './entitiesSlice';

// What this process knows of the device. None of it is stored.
const initialState = {
  // 'loading', 'ready', or the reason of a StoredDataError.
  launchStatus: 'loading',
  // The language whose resources are loaded and in use.
  language: null,
  languageTags: [],
  uses24HourClock: true,
  timeZone: null,
  fontScale: 1,
  isForeground: false,
  isConnected: true,
  // 'granted', 'denied', 'undetermined' or 'inexact'; null until first read.
  permissionStatus: null,
  isSaveFailing: false,
  areRemindersFailing: false,
  // Changes when the archive gains or loses rows that never were in the store.
  archiveRevision: 0,
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionsImported, state => {
      state.archiveRevision += 1;
    }),
});

export const { deviceChanged } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
