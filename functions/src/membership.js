import omit from 'lodash/omit';
import without from 'lodash/without';
import { isMember } from './access';
import { db } from './admin';
import {
  addUpdatedAt,
  deleteMatches,
  getChildCollection,
  households,
  invites,
  readHousehold,
  shareLinkOwners,
} from './documents';
import { createError } from './errors';
import { revokeMatchingLinks } from './links/linkStore';

const MAX_HOUSEHOLD_COUNT = 20;

/** Deleting years of history can exceed the default of 60 seconds. */
export const DELETION_TIMEOUT_SEC = 540;

export const queryHouseholdsOf = userId =>
  households.where('memberIds', 'array-contains', userId);

export const queryInvitesOf = householdId =>
  invites.where('householdId', '==', householdId);

const queryLinksOf = householdId =>
  shareLinkOwners.where('householdId', '==', householdId);

export const assertBelowHouseholdLimit = async (transaction, userId) => {
  const { size } = await transaction.get(queryHouseholdsOf(userId).select());
  if (size >= MAX_HOUSEHOLD_COUNT) {
    throw createError(
      'tooManyHouseholds',
      `uid ${userId} is in ${size} households, the limit is ${MAX_HOUSEHOLD_COUNT}`,
    );
  }
};

export const writeMembers = (transaction, { id, memberIds, memberNames }) =>
  transaction.update(
    households.doc(id),
    addUpdatedAt({ memberIds, memberNames }),
  );

export const removeMembership = async (householdId, memberId) => {
  await db.runTransaction(async transaction => {
    const household = await readHousehold(transaction, householdId);
    if (household?.ownerId === memberId) {
      throw createError('ownerCannotLeave', `uid ${memberId} is the ownerId`);
    }
    if (isMember(household, memberId)) {
      writeMembers(transaction, {
        id: householdId,
        memberIds: without(household.memberIds, memberId),
        memberNames: omit(household.memberNames, memberId),
      });
    }
  });
  await revokeMatchingLinks(
    queryLinksOf(householdId).where('ownerId', '==', memberId),
  );
};

/**
 * Emptying memberIds first stops all client access. The household document goes
 * last, so that its owner can repeat an interrupted deletion and nobody can
 * claim the id while children remain.
 */
export const deleteHouseholdData = async householdId => {
  const ref = households.doc(householdId);
  await ref.update(addUpdatedAt({ memberIds: [], memberNames: {} }));
  await deleteMatches(queryInvitesOf(householdId));
  await revokeMatchingLinks(queryLinksOf(householdId));
  for (const collection of ['sessions', 'programs', 'appliances']) {
    await db.recursiveDelete(getChildCollection(householdId, collection));
  }
  await ref.delete();
};

export const isDeleted = household =>
  household === null || household.memberIds.length === 0;
