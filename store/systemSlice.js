import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { isExpired } from '../models/command';
import { idSchema, timestampSchema } from '../models/schemas';

export const systemStateSchema = v.object({
  // Kept until the command expires, so that a repeated delivery gets the same answer and no effect.
  commandResults: v.array(
    v.object({
      commandId: idSchema,
      expiresAtMs: timestampSchema,
      isApplied: v.boolean(),
      message: v.string(),
    }),
  ),
});

const systemSlice = createSlice({
  name: 'system',
  initialState: { commandResults: [] },
  reducers: {
    commandProcessed: (state, { payload: { result, nowMs } }) => {
      state.commandResults = [
        ...state.commandResults.filter(stored => !isExpired(stored, nowMs)),
        result,
      ];
    },
  },
});

export const { commandProcessed } = systemSlice.actions;
export const systemReducer = systemSlice.reducer;

export const selectCommandResult = (state, commandId) =>
  state.system.commandResults.find(result => result.commandId === commandId);
