import { createLocalHousehold } from '../../models/household';
import { isActive } from '../../models/session';
import { householdConnectionChanged } from '../../store/connectionSlice';
import { buildSaveChange, changesReceived } from '../../store/entitiesSlice';
import {
  selectAppliances,
  selectCurrentHousehold,
  selectHousehold,
  selectHouseholds,
  selectUserId,
} from '../../store/selectors';
import {
  selectHouseholdConnection,
  selectIsUploading,
} from '../../store/syncSelectors';
import {
  noticeAdded,
  uploadAborted,
  uploadStarted,
} from '../../store/syncSlice';
import { callFunction } from '../backendService';
import { loadAllSessions } from '../historyService';
import { removeHouseholds, switchHousehold } from '../householdService';
import { replaceWithLocalCopy } from '../localCopyService';
import { receiveChanges } from './remoteChanges';

const receiveHousehold = household =>
  receiveChanges([buildSaveChange('households', household)]);

/** Turns a local household into `household`, which the server has just created, and queues its content. */
export const startUpload = household => (dispatch, getState) => {
  const state = getState();
  const householdId = household.id;
  const isLocal = selectHousehold(state, householdId)?.isShared === false;
  if (!isLocal || household.ownerId !== selectUserId(state)) {
    return;
  }
  const listChildren = collection =>
    Object.values(state.entities[collection]).filter(
      child => child.householdId === householdId,
    );
  const sessionChanges = listChildren('sessions').map(session =>
    buildSaveChange('sessions', { ...session, startedBy: household.ownerId }),
  );
  const entries = [
    ...['appliances', 'programs'].flatMap(collection =>
      listChildren(collection).map(value => buildSaveChange(collection, value)),
    ),
    ...sessionChanges.filter(({ value }) => isActive(value)),
  ].map(change => ({ ...change, householdId, serverValue: null }));

  dispatch(uploadStarted({ householdId, entries }));
  dispatch(
    changesReceived({
      changes: [buildSaveChange('households', household), ...sessionChanges],
    }),
  );
};

/** Makes a partly uploaded household local again, with all its content. */
export const abortUpload = householdId => (dispatch, getState) => {
  const { name, createdAt } = selectHousehold(getState(), householdId);
  const household = createLocalHousehold({
    id: householdId,
    name,
    nowMs: createdAt,
  });
  dispatch(
    changesReceived({ changes: [buildSaveChange('households', household)] }),
  );
  dispatch(uploadAborted(householdId));
};

const selectIsEmptyAndLocal = (state, householdId) =>
  selectHousehold(state, householdId)?.isShared === false &&
  selectAppliances(state, householdId).length === 0;

/** The household that the app created by itself would sit beside a shared one of the same name. */
const removeIfUnused = householdId => async (dispatch, getState) => {
  const sessions = await dispatch(loadAllSessions(householdId));
  if (sessions.length === 0 && selectIsEmptyAndLocal(getState(), householdId)) {
    dispatch(removeHouseholds([householdId]));
  }
};

/** Adds a shared household that this device does not have, and shows it instead of an empty one. */
export const addSharedHousehold =
  household =>
  (dispatch, getState, { i18n }) => {
    const state = getState();
    // The user may have signed out while the request was in flight.
    if (!household.memberIds.includes(selectUserId(state))) {
      return;
    }
    const householdId = household.id;
    dispatch(householdConnectionChanged({ householdId, isLeaving: false }));
    dispatch(receiveHousehold(household));

    const previous = selectCurrentHousehold(state);
    if (!selectIsEmptyAndLocal(state, previous.id)) {
      return;
    }
    dispatch(switchHousehold(householdId));
    const isDefault =
      selectHouseholds(state).length === 1 &&
      previous.name === i18n.t('households.defaultName');
    if (isDefault) {
      dispatch(removeIfUnused(previous.id)).catch(console.warn);
    }
  };

/** Takes the server's copy of a household that lists the user as a member. */
export const adoptHousehold = household => async (dispatch, getState) => {
  const state = getState();
  const existing = selectHousehold(state, household.id);
  if (existing?.isShared) {
    dispatch(receiveHousehold(household));
  } else if (!existing) {
    dispatch(addSharedHousehold(household));
  } else if (state.sync.shareRequests[household.id] === household.ownerId) {
    // The reply to shareHousehold was lost, or a sign-out interrupted the upload.
    dispatch(startUpload(household));
  } else {
    // A restored backup has the id of a household that was shared afterwards.
    await dispatch(replaceWithLocalCopy(household.id));
    dispatch(addSharedHousehold(household));
  }
};

/**
 * Resolves to whether the user is a member, and clears the household if not.
 * A denied request proves nothing: an expired credential is denied too.
 */
export const verifyMembership = householdId => async (dispatch, getState) => {
  const { status } = await dispatch(
    callFunction('getMembershipStatus', { householdId }),
  );
  const state = getState();
  const household = selectHousehold(state, householdId);
  if (status === 'member' || !household?.isShared) {
    return status === 'member';
  }
  if (selectIsUploading(state, householdId)) {
    dispatch(abortUpload(householdId));
    return false;
  }
  dispatch(removeHouseholds([householdId]));
  if (!selectHouseholdConnection(state, householdId).isLeaving) {
    dispatch(noticeAdded({ kind: status, name: household.name }));
  }
  return false;
};
