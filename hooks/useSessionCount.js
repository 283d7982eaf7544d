import { useSelector } from 'react-redux';
import { resolveSession } from '../models/sessionTime';
import { selectActiveSessions } from '../store/selectors';
import { useClockValue } from './useClockValue';

/** Returns how many sessions have `status` in the households for whose id isIncluded is true. */
export const useSessionCount = (status, isIncluded) => {
  const sessions = useSelector(selectActiveSessions);
  return useClockValue(
    nowMs =>
      sessions.filter(
        session =>
          isIncluded(session.householdId) &&
          resolveSession(session, nowMs).status === status,
      ).length,
  );
};
