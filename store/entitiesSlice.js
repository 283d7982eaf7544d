import { createSlice, original } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  applianceSchema,
  householdSchema,
  idSchema,
  lastStartSchema,
  programSchema,
  sessionOrTombstoneSchema,
} from '../models/schemas';

export const entitiesStateSchema = v.object({
  households: v.record(idSchema, householdSchema),
  appliances: v.record(idSchema, applianceSchema),
  programs: v.record(idSchema, programSchema),
  sessions: v.record(idSchema, sessionOrTombstoneSchema),
  lastStarts: v.record(idSchema, lastStartSchema),
  obsoleteArchiveIds: v.array(idSchema),
});

const initialState = {
  households: {},
  appliances: {},
  programs: {},
  // Active and recent sessions. An entry overrides the archived one with its id.
  sessions: {},
  // By appliance id, so that Home needs no archived session.
  lastStarts: {},
  // Ids of removed households whose archive is still in storage.
  obsoleteArchiveIds: [],
};

/** A change is { collection, id, value }; a null value removes the entity. */
export const buildSaveChange = (collection, value) => ({
  collection,
  id: value.id,
  value,
});

export const buildDeleteChange = (collection, id) => ({
  collection,
  id,
  value: null,
});

const recordLastStart = (state, session) => {
  const { applianceId, programId, plannedSec, createdAt } = session;
  const previous = state.lastStarts[applianceId];
  if (
    state.appliances[applianceId] &&
    (!previous || createdAt > previous.createdAt)
  ) {
    state.lastStarts[applianceId] = {
      programId,
      durationMin: plannedSec === null ? null : Math.round(plannedSec / 60),
      createdAt,
    };
  }
};

const removeEntity = (state, collection, id) => {
  delete state[collection][id];
  if (collection === 'appliances') {
    delete state.lastStarts[id];
  }
  if (collection === 'households') {
    state.obsoleteArchiveIds.push(id);
    ['appliances', 'programs', 'sessions'].forEach(childCollection =>
      Object.values(state[childCollection])
        .filter(child => child.householdId === id)
        .forEach(child => removeEntity(state, childCollection, child.id)),
    );
  }
};

const saveEntity = (state, collection, value, isLocalChange) => {
  if (collection === 'households') {
    state.obsoleteArchiveIds = state.obsoleteArchiveIds.filter(
      id => id !== value.id,
    );
  }
  if (collection === 'sessions' && value.status !== 'deleted') {
    // A start on this device is the latest even after the clock was set back.
    const isNewStart = value.status === 'running' && !state.sessions[value.id];
    if (isLocalChange && isNewStart) {
      delete state.lastStarts[value.applianceId];
    }
    recordLastStart(state, value);
  }
  state[collection][value.id] = value;
};

const applyChanges = (state, changes, isLocalChange) =>
  changes.forEach(({ collection, id, value }) =>
    value === null
      ? removeEntity(state, collection, id)
      : saveEntity(state, collection, value, isLocalChange),
  );

const entitiesSlice = createSlice({
  name: 'entities',
  initialState,
  reducers: {
    /** The user's own changes. payload: { changes, undoNotice? }. */
    changesCommitted: (state, { payload }) =>
      applyChanges(state, payload.changes, true),

    /** Changes that must not be sent anywhere. payload: { changes, queue? }; queue replaces the sync queue. */
    changesReceived: (state, { payload }) =>
      applyChanges(state, payload.changes, false),

    /** Sessions that went straight to the archive, by restore or synchronization. */
    sessionsImported: (state, { payload: sessions }) =>
      sessions.forEach(session => recordLastStart(state, session)),

    /** A session that changed while it was being archived stays for the next run. */
    sessionsArchived: (state, { payload: sessions }) => {
      const currentSessions = original(state).sessions;
      sessions
        .filter(session => currentSessions[session.id] === session)
        .forEach(session => delete state.sessions[session.id]);
    },

    archiveRemoved: (state, { payload: householdId }) => {
      state.obsoleteArchiveIds = state.obsoleteArchiveIds.filter(
        id => id !== householdId,
      );
    },
  },
});

export const {
  archiveRemoved,
  changesCommitted,
  changesReceived,
  sessionsArchived,
  sessionsImported,
} = entitiesSlice.actions;
export const entitiesReducer = entitiesSlice.reducer;
