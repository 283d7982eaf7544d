/* global TextEncoder */
import countBy from 'lodash/countBy';
import * as v from 'valibot';
import {
  applianceSchema,
  idSchema,
  nameSchema,
  programSchema,
  sessionSchema,
  timestampSchema,
} from './schemas';
import { getArchiveMonth, isActive } from './session';

const BACKUP_FORMAT = 'appliance-timer-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_BYTES = 50 * 1000 * 1000;

/** More would make one archived month too large for Android to read back. */
const MAX_SESSIONS_PER_MONTH = 3000;

/** reason names a translation under `backup.errors`. */
export class BackupError extends Error {
  constructor(reason, detail) {
    super(`backup rejected as ${reason}: ${detail}`);
    this.name = 'BackupError';
    this.reason = reason;
  }
}

export const checkBackupSize = sizeBytes => {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${sizeBytes}`,
    );
  }
};

/** Returns the text of the file, or throws a BackupError if it is too large to restore. */
export const serializeBackup = (households, nowMs) => {
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: nowMs,
    households,
  });
  checkBackupSize(new TextEncoder().encode(text).length);
  return text;
};

const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  households: v.array(
    v.object({
      id: idSchema,
      name: nameSchema,
      createdAt: timestampSchema,
      appliances: v.array(applianceSchema),
      programs: v.array(programSchema),
      // Validated in batches by parseSessions, so that progress can be shown.
      sessions: v.array(v.unknown()),
    }),
  ),
});

const hasTimesOfStatus = ({ status, pausedAt, endedAt }) =>
  (pausedAt !== null) === (status === 'paused') &&
  (endedAt === null) === ['running', 'paused'].includes(status);

const sessionsSchema = v.array(
  v.pipe(sessionSchema, v.check(hasTimesOfStatus)),
);

const parseOrReject = (schema, input) => {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) {
    throw new BackupError('damaged', v.summarize(result.issues));
  }
  return result.output;
};

const parseJson = text => {
  // trim also removes a byte order mark.
  const trimmed = text.trim();
  try {
    return JSON.parse(trimmed);
  } catch (error) {
    const isTruncated = trimmed === '' || trimmed.startsWith('{');
    throw new BackupError(isTruncated ? 'truncated' : 'foreign', error.message);
  }
};

/** Returns the backup with its sessions not yet validated, or throws a BackupError. */
export const parseBackupOutline = text => {
  const json = parseJson(text);
  if (json?.format !== BACKUP_FORMAT) {
    throw new BackupError('foreign', `format must be ${BACKUP_FORMAT}`);
  }
  if (json.version > BACKUP_VERSION) {
    throw new BackupError('newer', `version is ${json.version}`);
  }
  return parseOrReject(backupSchema, json);
};

export const parseSessions = sessions =>
  parseOrReject(sessionsSchema, sessions);

const hasDuplicates = values => new Set(values).size !== values.length;

const hasValidReferences = ({ id, appliances, programs, sessions }) => {
  const applianceIds = new Set(appliances.map(appliance => appliance.id));
  const activeSessions = sessions.filter(isActive);
  return (
    [appliances, programs, sessions].every(children =>
      children.every(child => child.householdId === id),
    ) &&
    [...programs, ...activeSessions].every(({ applianceId }) =>
      applianceIds.has(applianceId),
    ) &&
    !hasDuplicates(activeSessions.map(session => session.applianceId))
  );
};

/** Throws a BackupError unless the households, each valid alone, can be stored together. */
export const checkHouseholds = households => {
  const hasDuplicateIds = [
    households,
    ...['appliances', 'programs', 'sessions'].map(collection =>
      households.flatMap(household => household[collection]),
    ),
  ].some(entities => hasDuplicates(entities.map(({ id }) => id)));
  if (hasDuplicateIds || !households.every(hasValidReferences)) {
    throw new BackupError('damaged', 'an id is duplicated or unresolved');
  }
  const monthlyCounts = households.flatMap(({ sessions }) =>
    Object.values(countBy(sessions, getArchiveMonth)),
  );
  if (monthlyCounts.some(count => count > MAX_SESSIONS_PER_MONTH)) {
    throw new BackupError(
      'tooManySessions',
      `a month has over ${MAX_SESSIONS_PER_MONTH} sessions`,
    );
  }
};
