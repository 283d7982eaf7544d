import orderBy from 'lodash/orderBy';
import { isTerminal } from '../models/session';
import { selectSessionsById } from '../store/selectors';

const sortNewestFirst = sessions =>
  orderBy(sessions, ['endedAt', 'createdAt'], ['desc', 'desc']);

const findCandidateMonths = (index, { applianceId, sinceMs }) => {
  const months = Object.entries(index)
    .map(([month, entry]) => ({ month, ...entry }))
    .filter(
      ({ applianceIds, latestEndedAt }) =>
        latestEndedAt >= sinceMs &&
        (!applianceId || applianceIds.includes(applianceId)),
    );
  return orderBy(months, 'latestEndedAt', 'desc');
};

/**
 * Resolves to { sessions, hasMore, isIncomplete }: the newest `limit` terminal
 * sessions that ended at or after sinceMs. It reads only the archived months
 * that can contribute; isIncomplete says that one of those was unreadable.
 */
export const loadHistory =
  ({ householdId, applianceId = null, sinceMs = 0, limit = Infinity }) =>
  async (dispatch, getState, { archive }) => {
    const isMatch = session =>
      isTerminal(session) &&
      session.householdId === householdId &&
      session.endedAt >= sinceMs &&
      (!applianceId || session.applianceId === applianceId);

    const recentById = selectSessionsById(getState());
    let sessions = sortNewestFirst(Object.values(recentById).filter(isMatch));
    let isIncomplete = false;

    const index = await archive.readIndex(householdId);
    const months = findCandidateMonths(index, { applianceId, sinceMs });
    for (const { month, latestEndedAt } of months) {
      if (sessions.length > limit && sessions[limit].endedAt > latestEndedAt) {
        break;
      }
      try {
        const archived = await archive.readMonth(householdId, month, {
          isCached: true,
        });
        sessions = sortNewestFirst([
          ...sessions,
          ...archived.filter(item => !recentById[item.id] && isMatch(item)),
        ]);
      } catch (error) {
        console.warn(error);
        isIncomplete = true;
      }
    }
    return {
      sessions: sessions.slice(0, limit),
      hasMore: sessions.length > limit,
      isIncomplete,
    };
  };

/** Resolves to every session of a household, active ones included. Rejects if a month is unreadable. */
export const loadAllSessions =
  (householdId, onProgress) =>
  async (dispatch, getState, { archive }) => {
    const recentById = selectSessionsById(getState());
    const months = Object.keys(await archive.readIndex(householdId)).sort();
    const archivedMonths = [];
    for (const month of months) {
      archivedMonths.push(await archive.readMonth(householdId, month));
      onProgress?.(archivedMonths.length / months.length);
    }
    return [
      ...archivedMonths.flat().filter(({ id }) => !recentById[id]),
      ...Object.values(recentById).filter(
        session =>
          session.householdId === householdId && session.status !== 'deleted',
      ),
    ];
  };
