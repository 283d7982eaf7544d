import groupBy from 'lodash/groupBy';
import { getArchiveMonth, isActive } from '../../models/session';
import { sessionsArchived } from '../../store/entitiesSlice';
import { selectIsUploading, selectQueue } from '../../store/syncSelectors';
import { removeObsoleteArchive } from '../householdService';
import { startStoreWorker } from './storeWorker';

/** The root state is rewritten on every change, so it holds at most this many ended sessions. */
export const MAX_RECENT_SESSIONS = 30;

const selectArchivableSessions = state => {
  // Undo and the server's reply can still change these, and an upload reads the store for deletions.
  const unsettledIds = [
    ...(state.notices.snackbar?.undo?.sessions ?? []),
    ...selectQueue(state),
  ].map(({ id }) => id);
  return Object.values(state.entities.sessions).filter(
    session =>
      !isActive(session) &&
      !unsettledIds.includes(session.id) &&
      !selectIsUploading(state, session.householdId),
  );
};

/** Moves ended sessions to the archive, and removes the archives of removed households. */
export const startArchiveWorker = ({ archive, saveState, store }) => {
  let wasForeground = store.getState().device.isForeground;

  const removeObsoleteArchives = async () => {
    for (const householdId of store.getState().entities.obsoleteArchiveIds) {
      await store.dispatch(removeObsoleteArchive(householdId));
    }
  };

  const archiveMonth = async sessions => {
    await archive.writeSessions(sessions[0].householdId, sessions);
    store.dispatch(sessionsArchived(sessions));
  };

  const archiveSessions = async () => {
    const state = store.getState();
    const hasLeftForeground = wasForeground && !state.device.isForeground;
    wasForeground = state.device.isForeground;
    const sessions = selectArchivableSessions(state);
    if (!hasLeftForeground && sessions.length <= MAX_RECENT_SESSIONS) {
      return;
    }
    await saveState();
    const months = groupBy(
      sessions,
      session => `${session.householdId}:${getArchiveMonth(session)}`,
    );
    // Each month is its own write, so an unreadable month holds back no other.
    await Promise.all(Object.values(months).map(archiveMonth));
  };

  return startStoreWorker({
    store,
    selectInputs: ({ device, entities, sync }) => [
      entities.sessions,
      entities.obsoleteArchiveIds,
      device.isForeground,
      sync.queue,
      sync.uploads,
    ],
    reconcile: async () => {
      await removeObsoleteArchives();
      await archiveSessions();
    },
  });
};
