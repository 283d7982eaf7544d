import { nameSchema } from '../../models/schemas';
import { auth, db } from './admin';
import { defineCallable } from './callable';
import { households, shareLinkOwners, toEntity } from './documents';
import { revokeMatchingLinks } from './links/linkStore';
import {
  deleteHouseholdData,
  DELETION_TIMEOUT_SEC,
  queryHouseholdsOf,
  removeMembership,
  writeMembers,
} from './membership';

export const setDisplayName = defineCallable(
  { input: { displayName: nameSchema } },
  ({ displayName }, userId) =>
    db.runTransaction(async transaction => {
      const { docs } = await transaction.get(queryHouseholdsOf(userId));
      docs.map(toEntity).forEach(household =>
        writeMembers(transaction, {
          ...household,
          memberNames: { ...household.memberNames, [userId]: displayName },
        }),
      );
    }),
);

export const deleteAccount = defineCallable(
  { access: 'signedIn', input: {}, timeoutSeconds: DELETION_TIMEOUT_SEC },
  async (input, userId) => {
    const owned = await households.where('ownerId', '==', userId).get();
    await Promise.all(owned.docs.map(({ id }) => deleteHouseholdData(id)));
    const joined = await queryHouseholdsOf(userId).get();
    await Promise.all(
      joined.docs.map(({ id }) => removeMembership(id, userId)),
    );
    await revokeMatchingLinks(shareLinkOwners.where('ownerId', '==', userId));
    // Last, so that the user can repeat an interrupted deletion.
    try {
      await auth.deleteUser(userId);
    } catch (error) {
      if (error.code !== 'auth/user-not-found') {
        throw error;
      }
    }
  },
);
