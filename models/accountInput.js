import * as v from 'valibot';
import { normalizeDigits } from './input';
import { parseInviteCode } from './invite';
import { emailSchema, signInCodeSchema } from './signIn';

// As in input.js, each parser returns { value } or { error }; error is a translation key.

const MIN_PASSWORD_LENGTH = 8;

const parseWithSchema = (schema, text, error) => {
  const result = v.safeParse(schema, text);
  return result.success ? { value: result.output } : { error };
};

export const parseEmail = text =>
  parseWithSchema(
    emailSchema,
    text.normalize('NFKC'),
    'backendErrors.invalidEmail',
  );

export const parseSignInCode = text =>
  parseWithSchema(
    signInCodeSchema,
    normalizeDigits(text).replace(/[\s-]/g, ''),
    'signIn.codeFormat',
  );

export const parsePassword = text =>
  text === '' ? { error: 'signIn.passwordRequired' } : { value: text };

export const parseNewPassword = text =>
  text.length < MIN_PASSWORD_LENGTH
    ? { error: 'signIn.passwordTooShort' }
    : { value: text };

/** Also accepts a whole pasted invitation, whose last hyphenated group is the code. */
export const parseInvite = text => {
  const pastedCode = text.match(/\b[A-Z\d]{4}-[A-Z\d]{4}\b/g)?.at(-1) ?? '';
  const value = parseInviteCode(text) ?? parseInviteCode(pastedCode);
  return value ? { value } : { error: 'invite.codeFormat' };
};
