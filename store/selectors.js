import { createSelector } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { isHouseholdOwner, isSessionStarter } from '../models/household';
import { isActive } from '../models/session';

const selectArgument = (state, argument) => argument;

// An id from a deep link can be "constructor", which every object inherits.
const createEntitySelector =
  collection =>
  ({ entities }, id) =>
    Object.hasOwn(entities[collection], id)
      ? entities[collection][id]
      : undefined;

export const selectUserId = state => state.settings.userId;
export const selectHouseholdsById = state => state.entities.households;
export const selectAppliancesById = state => state.entities.appliances;
export const selectProgramsById = state => state.entities.programs;
export const selectSessionsById = state => state.entities.sessions;

export const selectHousehold = createEntitySelector('households');
export const selectAppliance = createEntitySelector('appliances');
export const selectProgram = createEntitySelector('programs');
export const selectSession = createEntitySelector('sessions');

export const selectHouseholds = createSelector(selectHouseholdsById, byId =>
  sortBy(byId, ['createdAt', 'id']),
);

export const selectCurrentHousehold = state =>
  selectHousehold(state, state.settings.householdId) ??
  selectHouseholds(state)[0];

/** (state, householdId) */
export const selectAppliances = createSelector(
  [selectAppliancesById, selectArgument],
  (byId, householdId) =>
    sortBy(
      Object.values(byId).filter(item => item.householdId === householdId),
      ['sortOrder', 'id'],
    ),
);

/** (state, applianceId) */
export const selectPrograms = createSelector(
  [selectProgramsById, selectArgument],
  (byId, applianceId) =>
    sortBy(
      Object.values(byId).filter(item => item.applianceId === applianceId),
      'createdAt',
    ),
);

/** Until the server settles two concurrent starts, the later one counts. */
const selectActiveSessionsByApplianceId = createSelector(
  [selectSessionsById, selectAppliancesById],
  (sessions, appliances) => {
    const activeSessions = Object.values(sessions).filter(
      session => isActive(session) && appliances[session.applianceId],
    );
    return keyBy(sortBy(activeSessions, ['startedAt', 'id']), 'applianceId');
  },
);

/** The active sessions of every household. */
export const selectActiveSessions = createSelector(
  selectActiveSessionsByApplianceId,
  byApplianceId => Object.values(byApplianceId),
);

export const selectActiveSession = (state, applianceId) =>
  selectActiveSessionsByApplianceId(state)[applianceId];

/**
 * (state, applianceId). Returns { program, durationMin } for a one-tap start,
 * or null when the appliance was never started or that program was deleted.
 */
export const selectLastTimer = createSelector(
  [
    (state, applianceId) => state.entities.lastStarts[applianceId],
    selectProgramsById,
  ],
  (lastStart, programs) => {
    if (!lastStart) {
      return null;
    }
    if (lastStart.programId === null) {
      return { program: null, durationMin: lastStart.durationMin };
    }
    const program = programs[lastStart.programId];
    return program ? { program, durationMin: program.durationMin } : null;
  },
);

/** Returns the idle dryer that a washer's load can move to, preferring one with a last timer. */
export const selectNextDryer = (state, washerId) => {
  const washer = selectAppliance(state, washerId);
  if (washer?.type !== 'washer') {
    return undefined;
  }
  const idleDryers = selectAppliances(state, washer.householdId).filter(
    ({ id, type }) => type === 'dryer' && !selectActiveSession(state, id),
  );
  return (
    idleDryers.find(({ id }) => selectLastTimer(state, id)) ?? idleDryers[0]
  );
};

export const selectIsOwner = (state, householdId) => {
  const household = selectHousehold(state, householdId);
  return Boolean(household) && isHouseholdOwner(household, selectUserId(state));
};

export const selectIsStarter = (state, session) => {
  const household = selectHousehold(state, session.householdId);
  return (
    Boolean(household) &&
    isSessionStarter(household, session, selectUserId(state))
  );
};

export const selectCanDeleteSession = (state, session) =>
  selectIsOwner(state, session.householdId) || selectIsStarter(state, session);

/** Returns the selected appliance's id while it exists in the current household. */
export const selectSelectedApplianceId = state => {
  const appliance = selectAppliance(state, state.ui.selectedApplianceId);
  return appliance?.householdId === selectCurrentHousehold(state).id
    ? appliance.id
    : null;
};

/** Returns the open session's id while it is the selected appliance's active session. */
export const selectOpenSessionId = state => {
  const session = selectActiveSession(state, selectSelectedApplianceId(state));
  return session?.id === state.ui.openSessionId ? session.id : null;
};
