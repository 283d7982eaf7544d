import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { isActive } from '../models/session';
import { loadHistory } from '../services/historyService';
import { selectSessionsById } from '../store/selectors';
import { useIsVisible } from './useIsVisible';

const selectEndedSessions = createSelector(selectSessionsById, sessions =>
  Object.values(sessions).filter(session => !isActive(session)),
);

const LOADING = { status: 'loading', sessions: [] };

/**
 * Returns { status, sessions, hasMore, isIncomplete, reload } for a loadHistory
 * query, and keeps it current while the screen is visible.
 */
export const useHistory = ({ householdId, applianceId, sinceMs, limit }) => {
  const dispatch = useDispatch();
  const isVisible = useIsVisible();
  const endedSessions = useSelector(selectEndedSessions, shallowEqual);
  const archiveRevision = useSelector(state => state.device.archiveRevision);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  // Rows stay on screen while more of the same list, or another period, loads.
  const listKey = `${householdId}:${applianceId}`;

  useEffect(() => {
    let isCurrent = true;
    const showResult = fields => isCurrent && setResult({ listKey, ...fields });
    if (isVisible) {
      dispatch(loadHistory({ householdId, applianceId, sinceMs, limit })).then(
        page => showResult({ status: 'ready', ...page }),
        () => showResult({ status: 'error', sessions: [] }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [
    applianceId,
    archiveRevision,
    attemptCount,
    dispatch,
    endedSessions,
    householdId,
    isVisible,
    limit,
    listKey,
    sinceMs,
  ]);

  return {
    ...(result?.listKey === listKey ? result : LOADING),
    reload: () => setAttemptCount(count => count + 1),
  };
};
