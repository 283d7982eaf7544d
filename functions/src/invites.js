import * as v from 'valibot';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
  parseInviteCode,
} from '../../models/invite';
import { nameSchema } from '../../models/schemas';
import { assertOwner, isMember } from './access';
import { db } from './admin';
import { defineCallable, documentIdSchema } from './callable';
import { invites, readHousehold } from './documents';
import { createError } from './errors';
import {
  assertBelowHouseholdLimit,
  isDeleted,
  queryInvitesOf,
  writeMembers,
} from './membership';
import { generateRandomString } from './randomString';
import { checkRateLimit } from './rateLimit';

const MAX_MEMBER_COUNT = 20;
const MAX_TYPED_CODE_LENGTH = 64;

const isValid = inviteSnapshot => inviteSnapshot.get('expiresAt') > Date.now();

/** Returns an owner's callable that runs handle(transaction, inviteSnapshots, householdId). */
const defineInviteCallable = handle =>
  defineCallable(
    { input: { householdId: documentIdSchema } },
    ({ householdId }, userId) =>
      db.runTransaction(async transaction => {
        assertOwner(await readHousehold(transaction, householdId), userId);
        const { docs } = await transaction.get(queryInvitesOf(householdId));
        return handle(transaction, docs, householdId);
      }),
  );

const deleteInvites = (transaction, snapshots) =>
  snapshots.forEach(({ ref }) => transaction.delete(ref));

export const createInvite = defineInviteCallable(
  (transaction, snapshots, householdId) => {
    const code = generateRandomString(INVITE_ALPHABET, INVITE_CODE_LENGTH);
    const expiresAt = Date.now() + INVITE_LIFETIME_MS;
    deleteInvites(transaction, snapshots);
    // create() fails on a collision, where set() would redirect another household's invite.
    transaction.create(invites.doc(code), { householdId, expiresAt });
    return { code, expiresAt };
  },
);

export const getInvite = defineInviteCallable((transaction, snapshots) => {
  const invite = snapshots.find(isValid);
  return invite
    ? { code: invite.id, expiresAt: invite.get('expiresAt') }
    : null;
});

export const revokeInvite = defineInviteCallable(deleteInvites);

const readInvitedHousehold = async (transaction, typedCode) => {
  const code = parseInviteCode(typedCode);
  const invite = code && (await transaction.get(invites.doc(code)));
  return invite && isValid(invite)
    ? readHousehold(transaction, invite.get('householdId'))
    : null;
};

const addMember = async (transaction, household, userId, displayName) => {
  if (household.memberIds.length >= MAX_MEMBER_COUNT) {
    throw createError(
      'householdFull',
      `memberIds is limited to ${MAX_MEMBER_COUNT} entries`,
    );
  }
  await assertBelowHouseholdLimit(transaction, userId);
  const joinedHousehold = {
    ...household,
    memberIds: [...household.memberIds, userId],
    memberNames: { ...household.memberNames, [userId]: displayName },
  };
  writeMembers(transaction, joinedHousehold);
  return joinedHousehold;
};

export const joinHousehold = defineCallable(
  {
    input: {
      code: v.pipe(v.string(), v.maxLength(MAX_TYPED_CODE_LENGTH)),
      displayName: nameSchema,
    },
  },
  async ({ code, displayName }, userId) => {
    const household = await db.runTransaction(async transaction => {
      const countFailure = await checkRateLimit(
        transaction,
        'failedJoins',
        userId,
      );
      const invited = await readInvitedHousehold(transaction, code);
      if (isDeleted(invited)) {
        // Throwing here would roll the count back.
        countFailure();
        return null;
      }
      return isMember(invited, userId)
        ? invited
        : addMember(transaction, invited, userId, displayName);
    });
    if (!household) {
      throw createError('invalidInvite', 'code is unknown, expired or revoked');
    }
    return { household };
  },
);
