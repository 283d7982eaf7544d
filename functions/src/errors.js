import { HttpsError } from 'firebase-functions/https';

const ERROR_CODES = {
  emailNotVerified: 'permission-denied',
  householdFull: 'resource-exhausted',
  householdIdTaken: 'already-exists',
  invalidCode: 'permission-denied',
  invalidInput: 'invalid-argument',
  invalidInvite: 'not-found',
  mailNotSent: 'unavailable',
  notLinkOwner: 'permission-denied',
  notMember: 'permission-denied',
  notOwner: 'permission-denied',
  ownerCannotLeave: 'failed-precondition',
  sessionEnded: 'failed-precondition',
  sessionNotFound: 'not-found',
  signedOut: 'unauthenticated',
  tooManyHouseholds: 'resource-exhausted',
  tooManyRequests: 'resource-exhausted',
};

/** The app chooses its text by `reason`; `message` is for programmers. */
export const createError = (reason, message) =>
  new HttpsError(ERROR_CODES[reason], message, { reason });
