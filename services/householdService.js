import { nanoid } from '@reduxjs/toolkit';
import { createLocalHousehold } from '../models/household';
import {
  archiveRemoved,
  buildDeleteChange,
  buildSaveChange,
  changesCommitted,
} from '../store/entitiesSlice';
import { selectHousehold, selectHouseholds } from '../store/selectors';
import { settingsChanged } from '../store/settingsSlice';
import { selectionCleared } from '../store/uiSlice';

const saveHousehold = household =>
  changesCommitted({ changes: [buildSaveChange('households', household)] });

export const switchHousehold = householdId => dispatch => {
  dispatch(selectionCleared());
  dispatch(settingsChanged({ householdId }));
};

/** Creates a local household, switches to it and returns it. */
export const createHousehold = name => dispatch => {
  const household = createLocalHousehold({
    id: nanoid(),
    name,
    nowMs: Date.now(),
  });
  dispatch(saveHousehold(household));
  dispatch(switchHousehold(household.id));
  return household;
};

/**
 * Every screen relies on a current household. Call this before removing the
 * households in removedIds; it creates one if none would remain.
 */
export const ensureHousehold =
  (removedIds = []) =>
  (dispatch, getState, { i18n }) => {
    const households = selectHouseholds(getState());
    if (households.every(({ id }) => removedIds.includes(id))) {
      dispatch(createHousehold(i18n.t('households.defaultName')));
    }
  };

export const renameHousehold = (householdId, name) => (dispatch, getState) =>
  dispatch(
    saveHousehold({ ...selectHousehold(getState(), householdId), name }),
  );

/** Removes households from this device with everything in them, and tells no server. */
export const removeHouseholds = householdIds => (dispatch, getState) => {
  const changes = householdIds
    .filter(id => selectHousehold(getState(), id))
    .map(id => buildDeleteChange('households', id));
  dispatch(ensureHousehold(householdIds));
  dispatch(changesCommitted({ changes }));
};

/** Erases the archive of a removed household, unless the household has returned by then. */
export const removeObsoleteArchive =
  householdId =>
  async (dispatch, getState, { archive, saveState }) => {
    // A kill before the save would otherwise revive the household without its history.
    await saveState();
    if (getState().entities.obsoleteArchiveIds.includes(householdId)) {
      await archive.removeHousehold(householdId);
      dispatch(archiveRemoved(householdId));
    }
  };

/** Deletes a local household. memberService has deleteSharedHousehold. */
export const deleteHousehold = householdId => removeHouseholds([householdId]);
