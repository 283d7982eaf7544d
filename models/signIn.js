import * as v from 'valibot';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

const MAX_EMAIL_LENGTH = 254;

/** Outputs the address trimmed and in lower case, as Firebase Auth stores it. */
export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail(),
  v.regex(/@.+\./),
);

export const signInCodeSchema = v.pipe(
  v.string(),
  v.digits(),
  v.length(SIGN_IN_CODE_LENGTH),
);
