import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { getDurationSec, isAutoStopped } from './sessionTime';

/** Returns local midnight of the first of dayCount days that end with today. */
export const getPeriodStart = (dayCount, nowMs) =>
  startOfDay(subDays(nowMs, dayCount - 1)).getTime();

/** Sessions of deleted appliances form one group, whose appliance is undefined. */
const countByAppliance = (sessions, appliancesById) => {
  const groups = groupBy(
    sessions,
    session => appliancesById[session.applianceId]?.id,
  );
  const counts = Object.values(groups).map(group => ({
    appliance: appliancesById[group[0].applianceId],
    sessionCount: group.length,
  }));
  return orderBy(counts, 'sessionCount', 'desc');
};

const averageByProgram = sessions => {
  const groups = groupBy(
    sessions.filter(session => session.programId !== null),
    'programId',
  );
  const averages = Object.values(groups).map(group => ({
    latestSession: maxBy(group, 'endedAt'),
    sessionCount: group.length,
    averageSec: meanBy(group, getDurationSec),
  }));
  return orderBy(averages, 'sessionCount', 'desc');
};

/** Summarizes the completed sessions among `sessions`. */
export const buildStatistics = (sessions, appliancesById) => {
  const completed = sessions.filter(({ status }) => status === 'completed');
  const timed = completed.filter(session => !isAutoStopped(session));
  return {
    sessionCount: completed.length,
    totalSec: sumBy(timed, getDurationSec),
    applianceCounts: countByAppliance(completed, appliancesById),
    programAverages: averageByProgram(timed),
  };
};
