import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import union from 'lodash/union';
import * as v from 'valibot';
import { idSchema, sessionSchema, timestampSchema } from '../models/schemas';
import { getArchiveMonth, isTerminal } from '../models/session';
import { parseStoredValue, StoredDataError } from '../models/storedData';

const monthSchema = v.array(sessionSchema);

// By month. Written before the month, so it may overstate a month but never understates it.
const indexSchema = v.record(
  v.string(),
  v.object({ applianceIds: v.array(idSchema), latestEndedAt: timestampSchema }),
);

const getMonthPrefix = householdId => `archive:${householdId}:`;
const getMonthKey = (householdId, month) => getMonthPrefix(householdId) + month;
const getIndexKey = householdId => `archiveIndex:${householdId}`;

const extendIndex = (index, sessions) => {
  const extended = { ...index };
  const sessionsByMonth = groupBy(sessions.filter(isTerminal), getArchiveMonth);
  Object.entries(sessionsByMonth).forEach(([month, monthSessions]) => {
    extended[month] = {
      applianceIds: union(
        index[month]?.applianceIds,
        monthSessions.map(session => session.applianceId),
      ),
      latestEndedAt: Math.max(
        index[month]?.latestEndedAt ?? 0,
        maxBy(monthSessions, 'endedAt').endedAt,
      ),
    };
  });
  return extended;
};

/** Stores terminal sessions under one key per household and month. */
export const createArchiveRepository = storage => {
  const monthCache = new Map();
  let lastOperation = Promise.resolve();

  // Writes read the value that they replace, so operations must not interleave.
  const serializeOperation =
    operation =>
    (...parameters) => {
      const result = lastOperation.then(() => operation(...parameters));
      lastOperation = result.catch(() => {});
      return result;
    };

  const listMonthKeys = async householdId =>
    (await storage.getAllKeys()).filter(key =>
      key.startsWith(getMonthPrefix(householdId)),
    );

  const readMonthAtKey = async key =>
    monthCache.get(key) ??
    parseStoredValue(key, (await storage.getItem(key)) ?? '[]', monthSchema);

  const rebuildIndex = async householdId => {
    const keys = await listMonthKeys(householdId);
    const months = await Promise.all(keys.map(readMonthAtKey));
    const index = extendIndex({}, months.flat());
    await storage.setItem(getIndexKey(householdId), JSON.stringify(index));
    return index;
  };

  const readIndex = async householdId => {
    const key = getIndexKey(householdId);
    const text = await storage.getItem(key);
    try {
      return parseStoredValue(key, text ?? '{}', indexSchema);
    } catch (error) {
      if (!(error instanceof StoredDataError)) {
        throw error;
      }
      return rebuildIndex(householdId);
    }
  };

  /** Pass isCached for a month that a screen shows, and not for a pass over all months. */
  const readMonth = async (householdId, month, { isCached = false } = {}) => {
    const key = getMonthKey(householdId, month);
    const sessions = await readMonthAtKey(key);
    if (isCached) {
      monthCache.set(key, sessions);
    }
    return sessions;
  };

  const mergeIntoMonth = async (key, sessions) => {
    const sessionsById = keyBy(
      [...(await readMonthAtKey(key)), ...sessions],
      'id',
    );
    const merged = Object.values(sessionsById).filter(isTerminal);
    monthCache.delete(key);
    await storage.setItem(key, JSON.stringify(merged));
  };

  /**
   * Idempotent by id; a tombstone removes its session. Rejects, without
   * overwriting it, at a month that cannot be read.
   */
  const writeSessions = async (householdId, sessions, onMonthWritten) => {
    const index = await readIndex(householdId);
    const extended = extendIndex(index, sessions);
    if (!isEqual(index, extended)) {
      await storage.setItem(getIndexKey(householdId), JSON.stringify(extended));
    }
    const sessionsByMonth = groupBy(sessions, getArchiveMonth);
    for (const [month, monthSessions] of Object.entries(sessionsByMonth)) {
      await mergeIntoMonth(getMonthKey(householdId, month), monthSessions);
      onMonthWritten?.(monthSessions.length);
    }
  };

  const removeHousehold = async householdId => {
    const keys = await listMonthKeys(householdId);
    keys.forEach(key => monthCache.delete(key));
    await storage.removeMany([...keys, getIndexKey(householdId)]);
  };

  return {
    readIndex: serializeOperation(readIndex),
    readMonth: serializeOperation(readMonth),
    removeHousehold: serializeOperation(removeHousehold),
    writeSessions: serializeOperation(writeSessions),
  };
};
