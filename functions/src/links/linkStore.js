import {
  buildShareContent,
  buildShareLink,
  isShareLinkLive,
} from '../../../models/shareLink';
import { isMember } from '../access';
import { db } from '../admin';
import {
  addUpdatedAt,
  getSessionRef,
  readChild,
  readHousehold,
  shareLinkOwners,
  shareLinks,
} from '../documents';

/** Resolves to { shareId, ownerId, householdId, sessionId, isLive }, or null if the link has no owner. */
export const readLink = async (transaction, shareId) => {
  const [owner, link] = await transaction.getAll(
    shareLinkOwners.doc(shareId),
    shareLinks.doc(shareId),
  );
  const isLive = isShareLinkLive(link.data(), Date.now());
  return owner.exists ? { ...owner.data(), shareId, isLive } : null;
};

export const readSessionLinks = async (transaction, householdId, sessionId) => {
  const { docs } = await transaction.get(
    shareLinkOwners
      .where('householdId', '==', householdId)
      .where('sessionId', '==', sessionId),
  );
  return Promise.all(docs.map(({ id }) => readLink(transaction, id)));
};

/**
 * Resolves to the server's { household, session, content }. The first two are
 * null until uploaded; content is also null once the session or appliance is deleted.
 */
export const readLinkSource = async (transaction, householdId, sessionId) => {
  const [household, session] = await Promise.all([
    readHousehold(transaction, householdId),
    readChild(transaction, householdId, 'sessions', sessionId),
  ]);
  const applianceId = session?.applianceId;
  const appliance =
    applianceId &&
    (await readChild(transaction, householdId, 'appliances', applianceId));
  const content = appliance ? buildShareContent(session, appliance) : null;
  return { household, session, content };
};

export const writeLink = (transaction, { shareId, sessionId }, content) =>
  transaction.set(
    shareLinks.doc(shareId),
    buildShareLink({ sessionId, content, nowMs: Date.now() }),
  );

/** Members learn of a link through the session's shareId. */
export const writeShareId = (transaction, session, shareId) => {
  if (session && session.status !== 'deleted' && session.shareId !== shareId) {
    transaction.update(getSessionRef(session), addUpdatedAt({ shareId }));
  }
};

/** Erases the content at once; the scheduled cleanup removes what is left. */
const writeRevocation = (transaction, shareId) => {
  const nowMs = Date.now();
  transaction.set(shareLinks.doc(shareId), {
    revoked: true,
    updatedAt: nowMs,
    expiresAt: nowMs,
  });
  transaction.delete(shareLinkOwners.doc(shareId));
};

export const revokeLink = async (transaction, link) => {
  const { shareId, householdId, sessionId } = link;
  const session = await readChild(
    transaction,
    householdId,
    'sessions',
    sessionId,
  );
  writeRevocation(transaction, shareId);
  if (session?.shareId === shareId) {
    writeShareId(transaction, session, null);
  }
};

/** query selects from shareLinks or shareLinkOwners, whose document ids are share ids. */
export const revokeMatchingLinks = async query => {
  const { docs } = await query.select().get();
  for (const { id } of docs) {
    await db.runTransaction(async transaction => {
      const link = await readLink(transaction, id);
      if (link) {
        await revokeLink(transaction, link);
      }
    });
  }
};

/**
 * Makes the link of an uploaded session agree with its document. Anyone can name
 * a household's id before it is shared, so only a member's link is kept.
 */
export const reconcileSessionLink = (householdId, sessionId) =>
  db.runTransaction(async transaction => {
    const links = await readSessionLinks(transaction, householdId, sessionId);
    if (links.length === 0) {
      return;
    }
    const { household, session, content } = await readLinkSource(
      transaction,
      householdId,
      sessionId,
    );
    if (!session) {
      return;
    }
    const keptLink = links.find(
      link => content && link.isLive && isMember(household, link.ownerId),
    );
    links.forEach(link =>
      link === keptLink
        ? writeLink(transaction, link, content)
        : writeRevocation(transaction, link.shareId),
    );
    writeShareId(transaction, session, keptLink?.shareId ?? null);
  });

export const reconcileHouseholdLinks = async householdId => {
  const { docs } = await shareLinkOwners
    .where('householdId', '==', householdId)
    .get();
  await Promise.all(
    docs.map(owner =>
      reconcileSessionLink(householdId, owner.get('sessionId')),
    ),
  );
};
