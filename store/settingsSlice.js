import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { idSchema } from '../models/schemas';
import { sessionsArchived } from './entitiesSlice';

export const THEMES = ['system', 'light', 'dark'];

export const settingsStateSchema = v.object({
  language: v.nullable(v.string()),
  theme: v.picklist(THEMES),
  userId: v.nullable(idSchema),
  householdId: v.nullable(idSchema),
  hasSeenWelcome: v.boolean(),
  hasRequestedPermission: v.boolean(),
  reminderModes: v.record(idSchema, v.picklist(['appliance', 'on', 'off'])),
});

const initialState = {
  // null follows the device.
  language: null,
  theme: 'system',
  userId: null,
  householdId: null,
  hasSeenWelcome: false,
  hasRequestedPermission: false,
  // By session id: whether this device reminds of a session in a shared household.
  reminderModes: {},
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
    reminderModeChanged: (state, { payload: { sessionId, mode } }) => {
      state.reminderModes[sessionId] = mode;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionsArchived, (state, { payload: sessions }) =>
      sessions.forEach(({ id }) => delete state.reminderModes[id]),
    ),
});

export const { reminderModeChanged, settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
