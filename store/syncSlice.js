import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  applianceSchema,
  householdSchema,
  idSchema,
  nameSchema,
  programSchema,
  sessionOrTombstoneSchema,
  timestampSchema,
} from '../models/schemas';
import { changesCommitted, changesReceived } from './entitiesSlice';

const createEntrySchema = (collection, entitySchema) =>
  v.object({
    collection: v.literal(collection),
    householdId: idSchema,
    id: idSchema,
    value: v.nullable(entitySchema),
    serverValue: v.nullable(entitySchema),
  });

const initialState = {
  // Unsent changes of the user in settings.userId; see models/syncQueue.js.
  queue: [],
  // By household id: the latest updatedAt of a stored session, in server time.
  cursors: {},
  // By household id, while its history is being uploaded: the last acknowledged row.
  uploads: {},
  // By household id: the uid that asked to share it, until its upload has finished.
  shareRequests: {},
  // By household id: true after the server refused a change, until the user dismisses that.
  rejections: {},
  // Remote events that the user has yet to read: { kind, name }.
  notices: [],
};

export const syncStateSchema = v.object({
  queue: v.array(
    v.variant('collection', [
      createEntrySchema('households', householdSchema),
      createEntrySchema('appliances', applianceSchema),
      createEntrySchema('programs', programSchema),
      createEntrySchema('sessions', sessionOrTombstoneSchema),
    ]),
  ),
  cursors: v.record(idSchema, timestampSchema),
  uploads: v.record(
    idSchema,
    v.object({ createdAt: timestampSchema, id: v.string() }),
  ),
  shareRequests: v.record(idSchema, idSchema),
  rejections: v.record(idSchema, v.boolean()),
  notices: v.array(
    v.object({
      kind: v.picklist(['removed', 'deleted', 'replaced']),
      name: nameSchema,
    }),
  ),
});

const clearHousehold = (state, householdId) => {
  state.queue = state.queue.filter(entry => entry.householdId !== householdId);
  delete state.cursors[householdId];
  delete state.uploads[householdId];
  delete state.rejections[householdId];
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    cursorAdvanced: (state, { payload: { householdId, cursor } }) => {
      state.cursors[householdId] = cursor;
    },
    shareRequested: (state, { payload: { householdId, userId } }) => {
      state.shareRequests[householdId] = userId;
    },
    uploadStarted: (state, { payload: { householdId, entries } }) => {
      state.uploads[householdId] = { createdAt: 0, id: '' };
      state.queue.push(...entries);
    },
    uploadAdvanced: (state, { payload: { householdId, createdAt, id } }) => {
      if (state.uploads[householdId]) {
        state.uploads[householdId] = { createdAt, id };
      }
    },
    uploadFinished: (state, { payload: householdId }) => {
      if (state.uploads[householdId]) {
        delete state.uploads[householdId];
        delete state.shareRequests[householdId];
      }
    },
    uploadAborted: (state, { payload: householdId }) =>
      clearHousehold(state, householdId),
    changeRejected: (state, { payload: householdId }) => {
      state.rejections[householdId] = true;
    },
    rejectionDismissed: (state, { payload: householdId }) => {
      delete state.rejections[householdId];
    },
    noticeAdded: (state, { payload: notice }) => {
      state.notices.push(notice);
    },
    noticeDismissed: state => {
      state.notices.shift();
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(changesCommitted, changesReceived),
      (state, { payload: { changes, queue } }) => {
        if (queue) {
          state.queue = queue;
        }
        changes
          .filter(
            ({ collection, value }) => collection === 'households' && !value,
          )
          .forEach(({ id }) => {
            clearHousehold(state, id);
            delete state.shareRequests[id];
          });
      },
    ),
});

export const {
  changeRejected,
  cursorAdvanced,
  noticeAdded,
  noticeDismissed,
  rejectionDismissed,
  shareRequested,
  uploadAborted,
  uploadAdvanced,
  uploadFinished,
  uploadStarted,
} = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
