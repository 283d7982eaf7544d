import { nanoid } from '@reduxjs/toolkit';
import { createTombstone } from '../models/session';
import {
  buildDeleteChange,
  buildSaveChange,
  changesCommitted,
} from '../store/entitiesSlice';
import {
  selectActiveSession,
  selectAppliance,
  selectAppliances,
  selectCurrentHousehold,
  selectPrograms,
} from '../store/selectors';

/** Updates the appliance with `id`, or adds one to the current household. Returns it. */
export const saveAppliance =
  ({ id, type, name, customIcon, remindersOn, followUpsOn }) =>
  (dispatch, getState) => {
    const state = getState();
    const existing = selectAppliance(state, id);
    const householdId =
      existing?.householdId ?? selectCurrentHousehold(state).id;
    const lastSortOrder =
      selectAppliances(state, householdId).at(-1)?.sortOrder ?? -1;
    const appliance = {
      id: existing?.id ?? nanoid(),
      householdId,
      type,
      name,
      customIcon: type === 'custom' ? customIcon : null,
      remindersOn,
      followUpsOn,
      sortOrder: existing?.sortOrder ?? lastSortOrder + 1,
    };
    dispatch(
      changesCommitted({ changes: [buildSaveChange('appliances', appliance)] }),
    );
    return appliance;
  };

/** Deletes the appliance with its programs and active session. Its history stays. */
export const deleteAppliance = applianceId => (dispatch, getState) => {
  const state = getState();
  const session = selectActiveSession(state, applianceId);
  const changes = [
    ...(session ? [buildSaveChange('sessions', createTombstone(session))] : []),
    ...selectPrograms(state, applianceId).map(({ id }) =>
      buildDeleteChange('programs', id),
    ),
    buildDeleteChange('appliances', applianceId),
  ];
  dispatch(changesCommitted({ changes }));
};

/** Moves the appliance by indexOffset positions within its household. */
export const moveAppliance =
  (applianceId, indexOffset) => (dispatch, getState) => {
    const appliance = selectAppliance(getState(), applianceId);
    const appliances = [...selectAppliances(getState(), appliance.householdId)];
    const index = appliances.indexOf(appliance);
    appliances.splice(index, 1);
    appliances.splice(Math.max(0, index + indexOffset), 0, appliance);
    const changes = appliances.flatMap((item, sortOrder) =>
      item.sortOrder === sortOrder
        ? []
        : [buildSaveChange('appliances', { ...item, sortOrder })],
    );
    dispatch(changesCommitted({ changes }));
  };
