import { createSelector } from '@reduxjs/toolkit';
import { isActive } from '../models/session';
import { selectHousehold, selectHouseholds, selectUserId } from './selectors';

export const selectQueue = state => state.sync.queue;
export const selectUploads = state => state.sync.uploads;
export const selectSyncNotice = state => state.sync.notices[0];

export const selectIsUploading = (state, householdId) =>
  householdId in selectUploads(state);

export const selectHouseholdConnection = (state, householdId) =>
  state.connection.households[householdId] ?? {};

/** The shared households that the server has in full. One that is still uploading counts as local. */
export const selectSyncedHouseholds = createSelector(
  [selectHouseholds, selectUploads],
  (households, uploads) =>
    households.filter(({ id, isShared }) => isShared && !uploads[id]),
);

export const selectOwnedSyncedHouseholds = createSelector(
  [selectSyncedHouseholds, selectUserId],
  (households, userId) => households.filter(item => item.ownerId === userId),
);

export const selectPendingCount = (state, householdId) =>
  selectQueue(state).filter(entry => entry.householdId === householdId).length;

/** The number of changes that signing out would lose. */
export const selectUnsentCount = state =>
  selectQueue(state).filter(
    ({ householdId }) => !selectIsUploading(state, householdId),
  ).length;

/** True for a confirmation, cancellation or deletion that the snackbar offers to undo. */
export const selectIsEntryUndoable = (state, { collection, id, value }) =>
  collection === 'sessions' &&
  !isActive(value) &&
  Boolean(state.notices.snackbar?.undo?.sessions.some(item => item.id === id));

/** Returns the instant until which undoable entries wait, since the server never reopens a session. */
export const selectDeferralEnd = ({ device, notices }) =>
  (device.isForeground && notices.snackbar?.undo?.expiresAt) || 0;

/** A start waits behind the deferred end of its appliance's previous session, or the server would see a conflict. */
export const selectNextEntry = (state, nowMs) => {
  const isDeferring = nowMs <= selectDeferralEnd(state);
  const busyApplianceIds = [];
  return selectQueue(state).find(entry => {
    const { collection, value, serverValue } = entry;
    if (isDeferring && selectIsEntryUndoable(state, entry)) {
      if (serverValue !== null && isActive(serverValue)) {
        busyApplianceIds.push(serverValue.applianceId);
      }
      return false;
    }
    return (
      collection !== 'sessions' || !busyApplianceIds.includes(value.applianceId)
    );
  });
};

/** Returns 'local', 'expired', 'notSynced', 'offline', 'uploading', 'syncing' or 'synced'. */
export const selectSyncStatus = (state, householdId) => {
  const { connection, device, sync } = state;
  const { isCurrent, isFailing } = selectHouseholdConnection(
    state,
    householdId,
  );
  if (!selectHousehold(state, householdId)?.isShared) {
    return 'local';
  }
  if (connection.isCredentialExpired) {
    return 'expired';
  }
  if (sync.rejections[householdId]) {
    return 'notSynced';
  }
  const isOffline =
    !device.isConnected ||
    connection.serverStatus === 'offline' ||
    connection.isSendStalled ||
    isFailing;
  if (isOffline) {
    return 'offline';
  }
  if (selectIsUploading(state, householdId)) {
    return 'uploading';
  }
  return isCurrent && selectPendingCount(state, householdId) === 0
    ? 'synced'
    : 'syncing';
};
