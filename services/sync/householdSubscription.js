import { isRejection } from '../../models/backendError';
import { householdConnectionChanged } from '../../store/connectionSlice';
import { sessionsImported } from '../../store/entitiesSlice';
import { cursorAdvanced } from '../../store/syncSlice';
import { verifyMembership } from './membership';
import { receiveCollection, receiveSessionUpdates } from './remoteChanges';
import { startSubscription } from './subscription';

/** updatedAt is the time of the request, so a write can commit after one with a later value. */
const CURSOR_OVERLAP_MS = 5000;

/** Keeps one household's appliances, programs and sessions current. Returns the function that stops it. */
export const subscribeToHousehold = (
  { archive, store },
  repository,
  householdId,
) => {
  const { dispatch, getState } = store;
  const getCursor = () => getState().sync.cursors[householdId] ?? 0;
  const getSinceMs = () => Math.max(0, getCursor() - CURSOR_OVERLAP_MS);
  const reportState = fields =>
    dispatch(householdConnectionChanged({ householdId, ...fields }));

  /** Resolves at the first snapshot from the server. */
  const observeCollection = (attempt, collection) =>
    new Promise(resolve => {
      const handleSnapshot = snapshot => {
        if (!snapshot.isFromCache) {
          dispatch(receiveCollection(householdId, collection, snapshot));
          resolve();
        }
      };
      attempt.addCleanup(
        repository.observeCollection(
          householdId,
          collection,
          handleSnapshot,
          attempt.fail,
        ),
      );
    });

  /** The returned function saves the cursor only after every earlier session is in the archive. */
  const createSessionReceiver = attempt => {
    let lastWrite = Promise.resolve();
    let cursor = getCursor();

    const storeHistory = async (sessions, updates, isFromCache) => {
      if (attempt.isActive() && sessions.length > 0) {
        await archive.writeSessions(householdId, sessions);
        dispatch(sessionsImported(sessions));
      }
      updates.forEach(({ updatedAt }) => {
        cursor = Math.max(cursor, updatedAt);
      });
      if (attempt.isActive() && !isFromCache) {
        dispatch(cursorAdvanced({ householdId, cursor }));
      }
    };

    return ({ updates, isFromCache = false }) => {
      const sessions = dispatch(receiveSessionUpdates(updates));
      lastWrite = lastWrite.then(() =>
        storeHistory(sessions, updates, isFromCache),
      );
      return lastWrite;
    };
  };

  const catchUpSessions = async (attempt, receiveSessions) => {
    const sinceMs = getSinceMs();
    let pageToken = null;
    do {
      const page = await repository.readSessionPage(
        householdId,
        sinceMs,
        pageToken,
      );
      if (attempt.isActive()) {
        await receiveSessions(page);
      }
      pageToken = page.nextPageToken;
    } while (pageToken && attempt.isActive());
  };

  const observeSessions = (attempt, receiveSessions) => {
    const handleSnapshot = async snapshot => {
      await receiveSessions(snapshot);
      if (attempt.isActive()) {
        reportState({ isCurrent: !snapshot.isFromCache, isFailing: false });
      }
    };
    attempt.addCleanup(
      repository.observeSessions(
        householdId,
        getSinceMs(),
        snapshot => handleSnapshot(snapshot).catch(attempt.fail),
        attempt.fail,
      ),
    );
  };

  const attachListeners = async attempt => {
    reportState({ isCurrent: false });
    // Appliances come first, since a session updates its appliance's last timer.
    await Promise.all([
      observeCollection(attempt, 'appliances'),
      observeCollection(attempt, 'programs'),
    ]);
    const receiveSessions = createSessionReceiver(attempt);
    await catchUpSessions(attempt, receiveSessions);
    if (attempt.isActive()) {
      observeSessions(attempt, receiveSessions);
    }
  };

  const handleFailure = async error => {
    reportState({ isCurrent: false });
    if (
      !isRejection(error) ||
      (await dispatch(verifyMembership(householdId)))
    ) {
      reportState({ isFailing: true });
    }
  };

  return startSubscription({
    attach: attachListeners,
    onFailure: handleFailure,
  });
};
