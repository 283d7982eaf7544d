import { accountChanged } from '../store/accountSlice';
import { householdConnectionChanged } from '../store/connectionSlice';
import { snackbarShown } from '../store/noticesSlice';
import { selectHousehold, selectUserId } from '../store/selectors';
import { shareRequested } from '../store/syncSlice';
import { callFunction, DELETION_TIMEOUT_MS } from './backendService';
import { removeHouseholds, switchHousehold } from './householdService';
import { replaceWithLocalCopy } from './localCopyService';
import { addSharedHousehold, startUpload } from './sync/membership';

// Only the server changes membership, so these need a connection. Each rejects with a BackendError.

/** Creates the household on the server and starts its upload. Resolves to its id, which is new if the old one was taken. */
export const shareHousehold =
  ({ householdId, displayName }) =>
  async (dispatch, getState, { saveState }) => {
    const { name, createdAt } = selectHousehold(getState(), householdId);
    dispatch(accountChanged({ displayName }));
    dispatch(shareRequested({ householdId, userId: selectUserId(getState()) }));
    await saveState();
    try {
      const { household } = await dispatch(
        callFunction('shareHousehold', {
          householdId,
          name,
          createdAt,
          displayName,
        }),
      );
      dispatch(startUpload(household));
      return householdId;
    } catch (error) {
      if (error.details?.reason !== 'householdIdTaken') {
        throw error;
      }
      const copyId = await dispatch(replaceWithLocalCopy(householdId));
      dispatch(switchHousehold(copyId));
      return dispatch(shareHousehold({ householdId: copyId, displayName }));
    }
  };

export const joinHousehold =
  ({ code, displayName }) =>
  async (dispatch, getState) => {
    dispatch(accountChanged({ displayName }));
    const { household } = await dispatch(
      callFunction('joinHousehold', { code, displayName }),
    );
    if (!selectHousehold(getState(), household.id)) {
      dispatch(addSharedHousehold(household));
    }
    dispatch(switchHousehold(household.id));
    dispatch(
      snackbarShown({
        messageKey: 'members.joined',
        values: { name: household.name },
      }),
    );
  };

/** Runs `thunk`, which ends the user's membership of householdIds, without the notice of a removal. */
export const runAsLeaving = (householdIds, thunk) => async dispatch => {
  const reportLeaving = isLeaving =>
    householdIds.forEach(householdId =>
      dispatch(householdConnectionChanged({ householdId, isLeaving })),
    );
  reportLeaving(true);
  try {
    await dispatch(thunk);
  } catch (error) {
    reportLeaving(false);
    throw error;
  }
};

const endMembership =
  (functionName, householdId, messageKey) => async (dispatch, getState) => {
    const { name } = selectHousehold(getState(), householdId);
    await dispatch(
      runAsLeaving(
        [householdId],
        callFunction(functionName, { householdId }, DELETION_TIMEOUT_MS),
      ),
    );
    dispatch(removeHouseholds([householdId]));
    dispatch(snackbarShown({ messageKey, values: { name } }));
  };

export const leaveHousehold = householdId =>
  endMembership('leaveHousehold', householdId, 'members.left');

export const deleteSharedHousehold = householdId =>
  endMembership('deleteHousehold', householdId, 'members.householdDeleted');

export const removeMember = (householdId, memberId) =>
  callFunction('removeMember', { householdId, memberId });

export const changeDisplayName = displayName => async dispatch => {
  await dispatch(callFunction('setDisplayName', { displayName }));
  dispatch(accountChanged({ displayName }));
};

/** Resolves to the household's current invite, { code, expiresAt }, or null. */
export const loadInvite = householdId =>
  callFunction('getInvite', { householdId });

export const createInvite = householdId =>
  callFunction('createInvite', { householdId });

export const revokeInvite = householdId =>
  callFunction('revokeInvite', { householdId });
