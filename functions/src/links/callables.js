import { defineString } from 'firebase-functions/params';
import { isActive } from '../../../models/session';
import {
  getShareExpiry,
  SHARE_ID_LENGTH,
  shareContentSchema,
  shareIdSchema,
} from '../../../models/shareLink';
import { assertMember, isMember } from '../access';
import { db } from '../admin';
import { defineCallable, documentIdSchema } from '../callable';
import { readHousehold, shareLinkOwners } from '../documents';
import { createError } from '../errors';
import { generateRandomString } from '../randomString';
import { checkRateLimit } from '../rateLimit';
import {
  readLink,
  readLinkSource,
  readSessionLinks,
  revokeLink,
  writeLink,
  writeShareId,
} from './linkStore';

// No punctuation: messaging apps cut it from the end of a URL.
const SHARE_ID_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const sessionPageUrl = defineString('SESSION_PAGE_URL', {
  description: 'The URL of the sessionPage function, without a trailing slash',
});

const createNotLinkOwnerError = (shareId, userId) =>
  createError('notLinkOwner', `uid ${userId} does not own shareId ${shareId}`);

const isShareable = (content, nowMs) =>
  content !== null &&
  isActive(content) &&
  nowMs < getShareExpiry(content, nowMs);

const findOrCreateLink = async (transaction, input, userId) => {
  const { householdId, sessionId } = input;
  const source = await readLinkSource(transaction, householdId, sessionId);
  if (source.household) {
    assertMember(source.household, userId);
  }
  const links = await readSessionLinks(transaction, householdId, sessionId);
  const existing = links.find(
    ({ isLive, ownerId }) =>
      isLive && (ownerId === userId || isMember(source.household, ownerId)),
  );
  const content = source.session ? source.content : input.content;
  if (!isShareable(content, Date.now())) {
    throw createError('sessionEnded', `sessionId ${sessionId} has ended`);
  }
  const shareId =
    existing?.shareId ??
    generateRandomString(SHARE_ID_ALPHABET, SHARE_ID_LENGTH);
  if (!existing) {
    const countUse = await checkRateLimit(transaction, 'createdLinks', userId);
    countUse();
    transaction.create(shareLinkOwners.doc(shareId), {
      ownerId: userId,
      householdId,
      sessionId,
    });
  }
  // Another member's content must not replace that of the link's owner.
  if (!existing || existing.ownerId === userId) {
    writeLink(transaction, { shareId, sessionId }, content);
  }
  writeShareId(transaction, source.session, shareId);
  return shareId;
};

export const createShare = defineCallable(
  {
    input: {
      householdId: documentIdSchema,
      sessionId: documentIdSchema,
      content: shareContentSchema,
    },
  },
  async (input, userId) => {
    const shareId = await db.runTransaction(transaction =>
      findOrCreateLink(transaction, input, userId),
    );
    return { shareId, url: `${sessionPageUrl.value()}/${shareId}` };
  },
);

export const updateShare = defineCallable(
  { input: { shareId: shareIdSchema, content: shareContentSchema } },
  ({ shareId, content }, userId) =>
    db.runTransaction(async transaction => {
      const link = await readLink(transaction, shareId);
      if (!link?.isLive) {
        return { isLive: false };
      }
      if (link.ownerId !== userId) {
        throw createNotLinkOwnerError(shareId, userId);
      }
      const source = await readLinkSource(
        transaction,
        link.householdId,
        link.sessionId,
      );
      const currentContent = source.session ? source.content : content;
      const isForeign = source.household && !isMember(source.household, userId);
      if (isForeign || !currentContent) {
        await revokeLink(transaction, link);
        return { isLive: false };
      }
      writeLink(transaction, link, currentContent);
      writeShareId(transaction, source.session, shareId);
      return { isLive: true };
    }),
);

export const revokeShare = defineCallable(
  { input: { shareId: shareIdSchema } },
  ({ shareId }, userId) =>
    db.runTransaction(async transaction => {
      const link = await readLink(transaction, shareId);
      if (!link) {
        return;
      }
      const household = await readHousehold(transaction, link.householdId);
      const isMembersLink =
        isMember(household, userId) && isMember(household, link.ownerId);
      if (link.ownerId !== userId && !isMembersLink) {
        throw createNotLinkOwnerError(shareId, userId);
      }
      await revokeLink(transaction, link);
    }),
);
