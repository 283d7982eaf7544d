import { FieldValue } from 'firebase-admin/firestore';
import { fromDocumentFields, toDocumentFields } from '../../models/documents';
import { createTombstone } from '../../models/session';
import { db } from './admin';

export const households = db.collection('households');
export const invites = db.collection('invites');
export const rateLimits = db.collection('rateLimits');
export const shareLinkOwners = db.collection('shareLinkOwners');
export const shareLinks = db.collection('shareLinks');
export const signInCodes = db.collection('signInCodes');

/** collection is 'appliances', 'programs' or 'sessions'. */
export const getChildCollection = (householdId, collection) =>
  households.doc(householdId).collection(collection);

export const getSessionRef = ({ householdId, id }) =>
  getChildCollection(householdId, 'sessions').doc(id);

/** Clients find changed documents by updatedAt, so every write to a household needs it. */
export const addUpdatedAt = fields => ({
  ...fields,
  updatedAt: FieldValue.serverTimestamp(),
});

/** Returns the entity in the snapshot of a household or of its child, or null if there is none. */
export const toEntity = snapshot =>
  snapshot.exists
    ? fromDocumentFields({
        collection: snapshot.ref.parent.id,
        householdId: snapshot.ref.parent.parent?.id,
        id: snapshot.id,
        fields: snapshot.data(),
      })
    : null;

export const readHousehold = async (transaction, householdId) =>
  toEntity(await transaction.get(households.doc(householdId)));

export const readChild = async (transaction, householdId, collection, id) =>
  toEntity(
    await transaction.get(getChildCollection(householdId, collection).doc(id)),
  );

export const writeSession = (transaction, session, serverFields) =>
  transaction.update(
    getSessionRef(session),
    addUpdatedAt({ ...toDocumentFields(session), ...serverFields }),
  );

/** Replaces session with its tombstone, and returns that. */
export const writeTombstone = (transaction, session) => {
  const tombstone = createTombstone(session);
  transaction.set(
    getSessionRef(session),
    addUpdatedAt(toDocumentFields(tombstone)),
  );
  return tombstone;
};

export const deleteMatches = async query => {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
};
