import sortBy from 'lodash/sortBy';
import { isRejection } from '../../models/backendError';
import { isTerminal } from '../../models/session';
import { householdConnectionChanged } from '../../store/connectionSlice';
import { selectSession, selectUserId } from '../../store/selectors';
import { selectUploads } from '../../store/syncSelectors';
import {
  changeRejected,
  uploadAdvanced,
  uploadFinished,
} from '../../store/syncSlice';
import { loadAllSessions } from '../historyService';
import { verifyMembership } from './membership';
import { readServerCopy } from './sendEntry';

export const UPLOAD_BATCH_SIZE = 250;

const isAfterCursor = (session, { createdAt, id }) =>
  session.createdAt > createdAt ||
  (session.createdAt === createdAt && session.id > id);

/** Returns the function that uploads the next batch of a newly shared household's history. */
export const createHistoryUploader = ({ store }, repository) => {
  const { dispatch, getState } = store;
  const historyByHouseholdId = new Map();

  const loadHistory = async householdId => {
    if (!historyByHouseholdId.has(householdId)) {
      const sessions = await dispatch(loadAllSessions(householdId));
      historyByHouseholdId.set(
        householdId,
        sortBy(sessions.filter(isTerminal), ['createdAt', 'id']),
      );
    }
    return historyByHouseholdId.get(householdId);
  };

  /** Resolves to false if the server refuses the batch. */
  const tryWriteSessions = sessions =>
    repository.writeSessions(sessions).then(
      () => true,
      error => (isRejection(error) ? false : Promise.reject(error)),
    );

  // One refused row fails its whole batch. The server may just have a later version of it.
  const writeRowByRow = async sessions => {
    for (const session of sessions) {
      const document = { ...session, collection: 'sessions' };
      const isOnServer =
        (await tryWriteSessions([session])) ||
        (await readServerCopy(repository, document)).value;
      if (!isOnServer) {
        dispatch(changeRejected(session.householdId));
      }
    }
  };

  const uploadRows = async (householdId, rows) => {
    const state = getState();
    // The store has the current version of a row that was deleted since loadHistory.
    const sessions = rows
      .map(row => selectSession(state, row.id) ?? row)
      .map(row => ({ ...row, startedBy: selectUserId(state) }))
      .filter(isTerminal);
    if (
      !(await tryWriteSessions(sessions)) &&
      (await dispatch(verifyMembership(householdId)))
    ) {
      await writeRowByRow(sessions);
    }
  };

  return async householdId => {
    const history = await loadHistory(householdId);
    const cursor = selectUploads(getState())[householdId];
    const remaining = history.filter(
      session => cursor && isAfterCursor(session, cursor),
    );
    const uploadProgress = 1 - remaining.length / (history.length || 1);
    dispatch(householdConnectionChanged({ householdId, uploadProgress }));
    if (remaining.length === 0) {
      dispatch(uploadFinished(householdId));
    } else {
      const rows = remaining.slice(0, UPLOAD_BATCH_SIZE);
      await uploadRows(householdId, rows);
      const { createdAt, id } = rows.at(-1);
      dispatch(uploadAdvanced({ householdId, createdAt, id }));
    }
    if (!selectUploads(getState())[householdId]) {
      historyByHouseholdId.delete(householdId);
    }
  };
};
