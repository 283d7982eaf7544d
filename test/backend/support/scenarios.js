import { Timestamp } from 'firebase-admin/firestore';
import { toDocumentFields } from '../../../models/documents';
import { buildShareContent } from '../../../models/shareLink';
import { buildAppliance, buildSession } from '../../support/builders';
import { adminDb, callAs, createId, emulatorConfig } from './emulators';

const getRef = (collection, { householdId, id }) =>
  adminDb.doc(`households/${householdId}/${collection}/${id}`);

/** Writes an appliance, program or session as a client would, without the rules. */
export const saveEntity = async (collection, entity) => {
  await getRef(collection, entity).set(
    { ...toDocumentFields(entity), updatedAt: Timestamp.now() },
    { merge: entity.status !== 'deleted' },
  );
  return entity;
};

export const deleteEntity = (collection, entity) =>
  getRef(collection, entity).delete();

export const readFields = async (collection, entity) =>
  (await getRef(collection, entity).get()).data();

export const readDocument = async path =>
  (await adminDb.doc(path).get()).data();

export const joinAs = async (user, { householdId, owner }, displayName) => {
  const { code } = await callAs(owner, 'createInvite', { householdId });
  await callAs(user, 'joinHousehold', { code, displayName });
};

/** Resolves to { householdId, owner, appliance } for a shared household with one washer. */
export const createHousehold = async ({
  owner,
  member,
  householdId = createId(),
}) => {
  await callAs(owner, 'shareHousehold', {
    householdId,
    name: 'Home',
    createdAt: 1000,
    displayName: 'Owner',
  });
  if (member) {
    await joinAs(member, { householdId, owner }, 'Member');
  }
  const appliance = buildAppliance({ householdId });
  await saveEntity('appliances', appliance);
  return { householdId, owner, appliance };
};

/** A session that `user` starts now, on the emulators' real clock. */
export const buildCurrentSession = (appliance, user, fields) =>
  buildSession({
    id: createId(),
    appliance,
    startedBy: user.uid,
    startedAt: Date.now(),
    ...fields,
  });

export const createLink = (user, session, appliance) =>
  callAs(user, 'createShare', {
    householdId: session.householdId,
    sessionId: session.id,
    content: buildShareContent(session, appliance),
  });

/** Resolves to { shareId, url, session, appliance } for a session that is on no server. */
export const createLocalLink = async (user, sessionFields, applianceFields) => {
  const appliance = buildAppliance({
    householdId: createId(),
    ...applianceFields,
  });
  const session = buildCurrentSession(appliance, user, sessionFields);
  return {
    ...(await createLink(user, session, appliance)),
    session,
    appliance,
  };
};

export const updateLink = (user, { shareId, appliance }, session) =>
  callAs(user, 'updateShare', {
    shareId,
    content: buildShareContent(session, appliance),
  });

export const getPageUrl = shareId =>
  `${emulatorConfig.functionsUrl}/sessionPage/${shareId}`;

/** Resolves to the content that the public page shows, or null if it shows none. */
export const fetchLinkContent = async url => {
  const response = await fetch(url, {
    headers: { Accept: 'application/json' },
  });
  return response.status === 404 ? null : (await response.json()).content;
};
