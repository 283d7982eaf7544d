/**
 * `code` is Firebase's without its product prefix, or 'unavailable' when no
 * reply arrived. `details` is that of a callable's HttpsError.
 */
export class BackendError extends Error {
  constructor(code, { details, cause } = {}) {
    super(`backend request failed with code ${code}`, { cause });
    this.name = 'BackendError';
    this.code = code;
    this.details = details;
  }
}

const REJECTION_CODES = [
  'permission-denied',
  'not-found',
  'invalid-argument',
  'failed-precondition',
];

/** True when the server refused the request, so that repeating it cannot succeed. */
export const isRejection = error => REJECTION_CODES.includes(error.code);

const MESSAGES_BY_CODE = {
  unavailable: 'unavailable',
  unauthenticated: 'signInAgain',
  'user-token-expired': 'signInAgain',
  'resource-exhausted': 'tooManyRequests',
  'too-many-requests': 'tooManyRequests',
  'invalid-credential': 'wrongPassword',
  'user-not-found': 'wrongPassword',
  'wrong-password': 'wrongPassword',
  'invalid-email': 'invalidEmail',
  'email-already-in-use': 'emailInUse',
  'weak-password': 'weakPassword',
  'password-does-not-meet-requirements': 'weakPassword',
  'user-disabled': 'accountDisabled',
  'email-not-verified': 'emailNotVerified',
  'different-account': 'differentAccount',
};

const TRANSLATED_REASONS = [
  'emailNotVerified',
  'householdFull',
  'invalidCode',
  'invalidInvite',
  'mailNotSent',
  'notMember',
  'notOwner',
  'tooManyHouseholds',
];

/** Returns the translation key of a sentence that explains `error` to the user. */
export const getErrorKey = error => {
  const reason = error.details?.reason;
  const message = TRANSLATED_REASONS.includes(reason)
    ? reason
    : MESSAGES_BY_CODE[error.code];
  return `backendErrors.${message ?? 'unknown'}`;
};
