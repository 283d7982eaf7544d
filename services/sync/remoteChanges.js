import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import { isActive } from '../../models/session';
import { rebaseQueue } from '../../models/syncQueue';
import {
  buildDeleteChange,
  buildSaveChange,
  changesReceived,
} from '../../store/entitiesSlice';
import {
  selectAppliance,
  selectSession,
  selectUserId,
} from '../../store/selectors';
import { selectQueue } from '../../store/syncSelectors';
import { noticeAdded } from '../../store/syncSlice';

/** Shows the server's copies, except where an unsent change overlays them. */
export const receiveChanges = remoteChanges => (dispatch, getState) => {
  const state = getState();
  const { queue, changes } = rebaseQueue(selectQueue(state), remoteChanges);
  const newChanges = changes.filter(
    ({ collection, id, value }) =>
      !isEqual(state.entities[collection][id] ?? null, value),
  );
  if (newChanges.length > 0 || queue !== selectQueue(state)) {
    dispatch(changesReceived({ changes: newChanges, queue }));
  }
};

/** Takes a server snapshot of a household's appliances or programs, in which absence means deletion. */
export const receiveCollection =
  (householdId, collection, { ids, values }) =>
  (dispatch, getState) => {
    const absentEntities = Object.values(
      getState().entities[collection],
    ).filter(
      item => item.householdId === householdId && !ids.includes(item.id),
    );
    dispatch(
      receiveChanges([
        ...values.map(value => buildSaveChange(collection, value)),
        ...absentEntities.map(({ id }) => buildDeleteChange(collection, id)),
      ]),
    );
  };

/** Call this before applying the cancellation: only a starter who still had the session active is told. */
export const notifyOfReplacement = sessionId => (dispatch, getState) => {
  const state = getState();
  const session = selectSession(state, sessionId);
  const appliance = selectAppliance(state, session?.applianceId);
  if (
    appliance &&
    isActive(session) &&
    session.startedBy === selectUserId(state)
  ) {
    dispatch(noticeAdded({ kind: 'replaced', name: appliance.name }));
  }
};

/** Applies the updates that concern the root state, and returns the sessions that belong in the archive. */
export const receiveSessionUpdates = updates => (dispatch, getState) => {
  updates
    .filter(({ isReplaced }) => isReplaced)
    .forEach(({ session }) => dispatch(notifyOfReplacement(session.id)));

  const state = getState();
  const [recentSessions, historySessions] = partition(
    updates.map(({ session }) => session),
    session => isActive(session) || selectSession(state, session.id),
  );
  dispatch(
    receiveChanges(
      recentSessions.map(session => buildSaveChange('sessions', session)),
    ),
  );
  return historySessions;
};
