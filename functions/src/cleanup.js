import { onSchedule } from 'firebase-functions/scheduler';
import {
  deleteMatches,
  invites,
  rateLimits,
  shareLinks,
  signInCodes,
} from './documents';
import { revokeMatchingLinks } from './links/linkStore';

// Readers check expiresAt themselves; this only removes the data.
export const deleteExpiredDocuments = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: 540 },
  async () => {
    const queryExpired = collection =>
      collection.where('expiresAt', '<=', Date.now());

    await revokeMatchingLinks(queryExpired(shareLinks));
    for (const collection of [shareLinks, invites, signInCodes, rateLimits]) {
      await deleteMatches(queryExpired(collection));
    }
  },
);
