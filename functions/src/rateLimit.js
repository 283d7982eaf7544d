import { rateLimits } from './documents';
import { createError } from './errors';

const HOUR_MS = 60 * 60 * 1000;

const RATE_LIMITS = {
  codesPerAddressHourly: { maxCount: 5, windowMs: HOUR_MS },
  codesPerAddressDaily: { maxCount: 10, windowMs: 24 * HOUR_MS },
  codesOverall: { maxCount: 500, windowMs: HOUR_MS },
  failedJoins: { maxCount: 10, windowMs: HOUR_MS },
  createdLinks: { maxCount: 60, windowMs: HOUR_MS },
};

/**
 * Throws if subjectId has used up the limit `name`. Otherwise returns a function
 * that counts one use, for the caller to run after the transaction's last read.
 */
export const checkRateLimit = async (transaction, name, subjectId) => {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const ref = rateLimits.doc(`${name}:${subjectId}`);
  const stored = (await transaction.get(ref)).data();
  const nowMs = Date.now();
  const { count, expiresAt } =
    stored?.expiresAt > nowMs
      ? stored
      : { count: 0, expiresAt: nowMs + windowMs };
  if (count >= maxCount) {
    throw createError('tooManyRequests', `${name} is limited to ${maxCount}`);
  }
  return () => transaction.set(ref, { count: count + 1, expiresAt });
};
