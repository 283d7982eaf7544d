import { nanoid } from '@reduxjs/toolkit';
import { BackendError } from '../models/backendError';
import { copyWithNewIds } from '../models/householdCopy';
import {
  selectHouseholdConnection,
  selectOwnedSyncedHouseholds,
} from '../store/syncSelectors';
import { removeHouseholds, removeObsoleteArchive } from './householdService';
import { exportHousehold, importHousehold } from './householdTransfer';

/** Saves a local copy of a household, with new ids, and resolves to the copy's id. */
const copyHousehold = householdId => async dispatch => {
  const data = await dispatch(exportHousehold(householdId));
  const copy = copyWithNewIds(data, nanoid);
  await dispatch(importHousehold(copy));
  return copy.id;
};

/** With mustBeCurrent, it rejects rather than copy a household of which the server may have more. */
export const copyOwnedHouseholds =
  ({ mustBeCurrent = false } = {}) =>
  async (dispatch, getState) => {
    const state = getState();
    const households = selectOwnedSyncedHouseholds(state);
    const isCurrent = ({ id }) =>
      state.device.isConnected &&
      selectHouseholdConnection(state, id).isCurrent;
    if (mustBeCurrent && !households.every(isCurrent)) {
      throw new BackendError('unavailable');
    }
    for (const { id } of households) {
      await dispatch(copyHousehold(id));
    }
  };

/** Moves a local household to new ids, because the server already uses its id. Resolves to the new one. */
export const replaceWithLocalCopy = householdId => async dispatch => {
  const copyId = await dispatch(copyHousehold(householdId));
  dispatch(removeHouseholds([householdId]));
  await dispatch(removeObsoleteArchive(householdId));
  return copyId;
};
