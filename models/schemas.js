import * as v from 'valibot';
import { APPLIANCE_TYPES } from './appliance';
import {
  MAX_DURATION_MIN,
  MAX_DURATION_SEC,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_DURATION_MIN,
  MIN_DURATION_SEC,
} from './limits';
import { ACTIVE_STATUSES, TERMINAL_STATUSES } from './session';

const MAX_TIMESTAMP = 8.64e15;

const createIntegerSchema = (min, max = Number.MAX_SAFE_INTEGER) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

// Firestore rules count UTF-16 units, of which a code point takes up to two.
const createTextSchema = maxCodePoints =>
  v.pipe(v.string(), v.minLength(1), v.maxLength(maxCodePoints * 2));

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,128}$/));
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const timestampSchema = createIntegerSchema(0, MAX_TIMESTAMP);

const durationMinSchema = createIntegerSchema(
  MIN_DURATION_MIN,
  MAX_DURATION_MIN,
);

export const householdSchema = v.object({
  id: idSchema,
  name: nameSchema,
  ownerId: idSchema,
  memberIds: v.array(idSchema),
  memberNames: v.record(idSchema, nameSchema),
  createdAt: timestampSchema,
  isShared: v.boolean(),
});

export const applianceSchema = v.object({
  id: idSchema,
  householdId: idSchema,
  type: v.picklist(APPLIANCE_TYPES),
  name: nameSchema,
  customIcon: v.nullable(idSchema),
  remindersOn: v.boolean(),
  followUpsOn: v.boolean(),
  sortOrder: createIntegerSchema(0),
});

export const programSchema = v.object({
  id: idSchema,
  householdId: idSchema,
  applianceId: idSchema,
  name: nameSchema,
  durationMin: v.nullable(durationMinSchema),
  createdAt: timestampSchema,
});

export const sessionSchema = v.object({
  id: idSchema,
  householdId: idSchema,
  applianceId: idSchema,
  applianceType: v.picklist(APPLIANCE_TYPES),
  programId: v.nullable(idSchema),
  programName: v.nullable(nameSchema),
  kind: v.picklist(['program', 'countdown', 'measure']),
  plannedSec: v.nullable(
    createIntegerSchema(MIN_DURATION_SEC, MAX_DURATION_SEC),
  ),
  createdAt: timestampSchema,
  startedAt: timestampSchema,
  pausedAt: v.nullable(timestampSchema),
  pausedTotalSec: createIntegerSchema(0),
  endedAt: v.nullable(timestampSchema),
  confirmedAt: v.nullable(timestampSchema),
  status: v.picklist([...ACTIVE_STATUSES, ...TERMINAL_STATUSES]),
  startedBy: idSchema,
  note: v.nullable(createTextSchema(MAX_NOTE_LENGTH)),
  shareId: v.nullable(idSchema),
});

const tombstoneSchema = v.object({
  id: idSchema,
  householdId: idSchema,
  createdAt: timestampSchema,
  startedBy: idSchema,
  status: v.literal('deleted'),
});

export const sessionOrTombstoneSchema = v.variant('status', [
  sessionSchema,
  tombstoneSchema,
]);

/** What the appliance card's button repeats. */
export const lastStartSchema = v.object({
  programId: v.nullable(idSchema),
  durationMin: v.nullable(durationMinSchema),
  createdAt: timestampSchema,
});
