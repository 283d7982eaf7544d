import { onCall } from 'firebase-functions/https';
import * as v from 'valibot';
import { idSchema } from '../../models/schemas';
import { createError } from './errors';

/** Firestore reserves ids of the form __name__. */
export const documentIdSchema = v.pipe(
  idSchema,
  v.check(id => !/^__.*__$/.test(id), 'id must not be a reserved name'),
);

const assertAccess = (access, auth) => {
  if (access !== 'public' && !auth) {
    throw createError('signedOut', 'the request has no ID token');
  }
  if (access === 'verified' && auth.token.email_verified !== true) {
    throw createError('emailNotVerified', 'email_verified must be true');
  }
};

const parseInput = (schema, data) => {
  const result = v.safeParse(schema, data ?? {}, { abortEarly: true });
  if (!result.success) {
    throw createError('invalidInput', v.summarize(result.issues));
  }
  return result.output;
};

/**
 * Returns a callable that checks the caller and the input, then calls
 * handle(input, userId). `input` maps each field to its schema; `access` is
 * 'verified', 'signedIn' or 'public'. Other options go to onCall.
 */
export const defineCallable = (
  { input, access = 'verified', ...options },
  handle,
) => {
  const schema = v.strictObject(input);
  return onCall(options, ({ auth, data }) => {
    assertAccess(access, auth);
    return handle(parseInput(schema, data), auth?.uid);
  });
};
