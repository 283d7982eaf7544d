import { isRejection } from '../../models/backendError';
import {
  acknowledgeEntry,
  findEntry,
  isOwnSession,
  isSuperseded,
  removeEntry,
} from '../../models/syncQueue';
import { changesReceived } from '../../store/entitiesSlice';
import { selectUserId } from '../../store/selectors';
import { selectQueue } from '../../store/syncSelectors';
import { changeRejected } from '../../store/syncSlice';
import { callFunction } from '../backendService';
import { verifyMembership } from './membership';
import { notifyOfReplacement, receiveChanges } from './remoteChanges';

/** Only its starter writes a session. Anyone else asks the server, which replies with the result. */
const requestSessionChange =
  ({ householdId, id: sessionId, value }) =>
  async dispatch => {
    const { session } = await dispatch(
      value.status === 'deleted'
        ? callFunction('deleteSession', { householdId, sessionId })
        : callFunction('confirmSession', {
            householdId,
            sessionId,
            confirmedAt: value.confirmedAt,
          }),
    );
    return session;
  };

const writeEntry = (repository, entry) => (dispatch, getState) => {
  if (entry.collection !== 'sessions') {
    return repository.writeEntry(entry);
  }
  const userId = selectUserId(getState());
  return isOwnSession(entry.value, userId)
    ? repository.writeEntry({
        ...entry,
        value: { ...entry.value, startedBy: userId },
      })
    : dispatch(requestSessionChange(entry));
};

/** Resolves like repository.readDocument, with an undefined value if the server refuses the read. */
export const readServerCopy = (repository, document) =>
  repository
    .readDocument(document)
    .catch(error =>
      error.code === 'permission-denied' ? {} : Promise.reject(error),
    );

const dropEntry = (sentEntry, serverValue) => (dispatch, getState) => {
  const queue = selectQueue(getState());
  const entry = findEntry(queue, sentEntry);
  // An edit made while the request was in flight gets an attempt of its own.
  if (entry?.value !== sentEntry.value) {
    return;
  }
  const { collection, id, householdId } = entry;
  const value = serverValue === undefined ? entry.serverValue : serverValue;
  dispatch(
    changesReceived({
      changes: [{ collection, id, value }],
      queue: removeEntry(queue, entry),
    }),
  );
  dispatch(changeRejected(householdId));
};

/** A lost conflict, a removal from the household and an invalid change are all denied alike. */
const resolveRejection = (repository, entry) => async (dispatch, getState) => {
  const { value, isReplaced } = await readServerCopy(repository, entry);
  if (!findEntry(selectQueue(getState()), entry)) {
    return;
  }
  if (value !== undefined && isSuperseded(entry, value)) {
    const { collection, id } = entry;
    if (isReplaced) {
      dispatch(notifyOfReplacement(id));
    }
    dispatch(receiveChanges([{ collection, id, value }]));
  } else if (await dispatch(verifyMembership(entry.householdId))) {
    dispatch(dropEntry(entry, value));
  }
};

/** Resolves once the server has accepted or refused `entry`. Rejects if it has to be sent again. */
export const sendEntry = (repository, entry) => async (dispatch, getState) => {
  try {
    const result = await dispatch(writeEntry(repository, entry));
    dispatch(
      changesReceived(acknowledgeEntry(selectQueue(getState()), entry, result)),
    );
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    await dispatch(resolveRejection(repository, entry));
  }
};
