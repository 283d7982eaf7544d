import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { nameSchema } from '../models/schemas';

const initialState = {
  // With an address but no settings.userId, the address is not verified yet.
  email: null,
  // What other members see; null until the user first shares or joins.
  displayName: null,
};

export const accountStateSchema = v.object({
  email: v.nullable(v.string()),
  displayName: v.nullable(nameSchema),
});

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged: (state, { payload }) => ({ ...state, ...payload }),
    accountCleared: () => initialState,
  },
});

export const { accountChanged, accountCleared } = accountSlice.actions;
export const accountReducer = accountSlice.reducer;
