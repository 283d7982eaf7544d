import groupBy from 'lodash/groupBy';
import { MAX_DURATION_SEC } from './limits';
import { getDisplaySec, getProgress, getTimeAtElapsed } from './sessionTime';

/** Swift and Kotlin refuse a snapshot of any other version. */
export const SNAPSHOT_VERSION = 1;

/**
 * Returns the timer of an active session in a form that does not depend on the
 * clock. Native code shows a running timer as finished from endAtMs on.
 */
export const buildTimerFields = session => {
  if (session.status === 'awaitingConfirm') {
    return { mode: 'finished', endAtMs: session.endedAt };
  }
  if (session.status === 'paused') {
    const progress = getProgress(session, session.pausedAt);
    return {
      mode: 'paused',
      frozenSec: getDisplaySec(session, session.pausedAt),
      ...(progress !== null && { progress }),
    };
  }
  return {
    mode: session.plannedSec === null ? 'stopwatch' : 'countdown',
    startAtMs: getTimeAtElapsed(session, 0),
    endAtMs: getTimeAtElapsed(session, session.plannedSec ?? MAX_DURATION_SEC),
  };
};

const getTitleKey = ({ title }) => title.toLowerCase();

/** Appends getQualifier(item, equalItems), unless it is null, to each title that is not unique. */
const qualifyEqualTitles = (items, getQualifier) => {
  const itemsByTitle = groupBy(items, getTitleKey);
  return items.map(item => {
    const equalItems = itemsByTitle[getTitleKey(item)];
    const qualifier = equalItems.length > 1 && getQualifier(item, equalItems);
    return qualifier
      ? { ...item, title: `${item.title} (${qualifier})` }
      : item;
  });
};

/**
 * Returns appliances with a unique `title` for voice: "Washer (Cottage)" when
 * another household has the name, and "Washer (2)" when that is not enough.
 */
export const addUniqueTitles = (appliances, householdsById) => {
  const withHouseholds = qualifyEqualTitles(
    appliances.map(appliance => ({ ...appliance, title: appliance.name })),
    (appliance, equalItems) =>
      equalItems.some(other => other.householdId !== appliance.householdId)
        ? householdsById[appliance.householdId].name
        : null,
  );
  return qualifyEqualTitles(
    withHouseholds,
    (appliance, equalItems) => equalItems.indexOf(appliance) + 1,
  );
};
