import { toDocumentFields } from '../../models/documents';
import { nameSchema, timestampSchema } from '../../models/schemas';
import { assertOwner, isMember } from './access';
import { db } from './admin';
import { defineCallable, documentIdSchema } from './callable';
import {
  addUpdatedAt,
  deleteMatches,
  households,
  readHousehold,
  toEntity,
} from './documents';
import { createError } from './errors';
import {
  assertBelowHouseholdLimit,
  deleteHouseholdData,
  DELETION_TIMEOUT_SEC,
  isDeleted,
  queryInvitesOf,
  removeMembership,
} from './membership';

const householdInput = { householdId: documentIdSchema };

const fetchHousehold = async householdId =>
  toEntity(await households.doc(householdId).get());

export const shareHousehold = defineCallable(
  {
    input: {
      ...householdInput,
      name: nameSchema,
      createdAt: timestampSchema,
      displayName: nameSchema,
    },
  },
  ({ householdId, name, createdAt, displayName }, userId) =>
    db.runTransaction(async transaction => {
      const existing = await readHousehold(transaction, householdId);
      if (existing?.ownerId === userId && !isDeleted(existing)) {
        return { household: existing };
      }
      if (existing) {
        throw createError('householdIdTaken', `${householdId} is in use`);
      }
      await assertBelowHouseholdLimit(transaction, userId);
      const household = {
        id: householdId,
        name,
        ownerId: userId,
        memberIds: [userId],
        memberNames: { [userId]: displayName },
        createdAt,
        isShared: true,
      };
      transaction.create(
        households.doc(householdId),
        addUpdatedAt(toDocumentFields(household)),
      );
      return { household };
    }),
);

export const leaveHousehold = defineCallable(
  { input: householdInput },
  ({ householdId }, userId) => removeMembership(householdId, userId),
);

export const removeMember = defineCallable(
  { input: { ...householdInput, memberId: documentIdSchema } },
  async ({ householdId, memberId }, userId) => {
    const household = await fetchHousehold(householdId);
    assertOwner(household, userId);
    // The member knows the code and could otherwise join again.
    if (memberId !== userId && isMember(household, memberId)) {
      await deleteMatches(queryInvitesOf(householdId));
    }
    await removeMembership(householdId, memberId);
  },
);

export const deleteHousehold = defineCallable(
  { input: householdInput, timeoutSeconds: DELETION_TIMEOUT_SEC },
  async ({ householdId }, userId) => {
    const household = await fetchHousehold(householdId);
    if (household) {
      assertOwner(household, userId);
      await deleteHouseholdData(householdId);
    }
  },
);

export const getMembershipStatus = defineCallable(
  { input: householdInput },
  async ({ householdId }, userId) => {
    const household = await fetchHousehold(householdId);
    if (isDeleted(household)) {
      return { status: 'deleted' };
    }
    return { status: isMember(household, userId) ? 'member' : 'removed' };
  },
);
