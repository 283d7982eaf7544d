import { createSelector } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import { addUniqueTitles } from '../models/snapshot';
import {
  selectAppliancesById,
  selectHousehold,
  selectHouseholds,
  selectHouseholdsById,
  selectProgramsById,
} from './selectors';

/** The appliances of every household in display order, each with a unique `title`. */
export const selectTitledAppliances = createSelector(
  [selectHouseholds, selectHouseholdsById, selectAppliancesById],
  (households, householdsById, appliancesById) => {
    const appliances = sortBy(appliancesById, ['sortOrder', 'id']);
    return addUniqueTitles(
      households.flatMap(({ id }) =>
        appliances.filter(({ householdId }) => householdId === id),
      ),
      householdsById,
    );
  },
);

const selectTitledAppliancesById = createSelector(
  selectTitledAppliances,
  appliances => keyBy(appliances, 'id'),
);

export const selectTitledAppliance = (state, applianceId) =>
  selectTitledAppliancesById(state)[applianceId];

/** Every program: each appliance's last started one first, latest first, then the rest by age. */
export const selectProgramsByRecentUse = createSelector(
  [
    selectProgramsById,
    selectTitledAppliancesById,
    state => state.entities.lastStarts,
  ],
  (programsById, appliancesById, lastStarts) => {
    const getLastStartedAt = ({ id, applianceId }) =>
      lastStarts[applianceId]?.programId === id
        ? lastStarts[applianceId].createdAt
        : 0;
    return orderBy(
      Object.values(programsById).filter(
        ({ applianceId }) => appliancesById[applianceId],
      ),
      [getLastStartedAt, 'createdAt', 'id'],
      ['desc', 'asc', 'asc'],
    );
  },
);

/**
 * A closed app does not learn that another member has ended a session, so a
 * shared one gets a live activity only if it was started or followed here.
 */
export const selectHasLiveActivity = (state, session) =>
  !selectHousehold(state, session.householdId).isShared ||
  (state.settings.reminderModes[session.id] ?? 'off') !== 'off';
