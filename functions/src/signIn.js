import { createHmac, timingSafeEqual } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { defineSecret } from 'firebase-functions/params';
import * as v from 'valibot';
import { findBestLanguage } from '../../i18n/languages';
import {
  emailSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  signInCodeSchema,
} from '../../models/signIn';
import { auth, db } from './admin';
import { defineCallable } from './callable';
import { signInCodes } from './documents';
import { createError } from './errors';
import { sendSignInCode, smtpUrl } from './mail';
import { generateRandomString } from './randomString';
import { checkRateLimit } from './rateLimit';

const MAX_ATTEMPT_COUNT = 5;
const MAX_LANGUAGE_TAG_LENGTH = 35;

const codeKey = defineSecret('SIGN_IN_CODE_KEY');

// Keyed, because a plain hash of six digits or of an address is easy to reverse.
const computeHmac = text =>
  createHmac('sha256', codeKey.value()).update(text).digest('hex');

const computeCodeHmac = (email, code) => computeHmac(`${code}:${email}`);

const storeCode = (email, code) =>
  db.runTransaction(async transaction => {
    const addressId = computeHmac(email);
    const counters = [
      await checkRateLimit(transaction, 'codesPerAddressHourly', addressId),
      await checkRateLimit(transaction, 'codesPerAddressDaily', addressId),
      await checkRateLimit(transaction, 'codesOverall', 'all'),
    ];
    counters.forEach(countUse => countUse());
    transaction.set(signInCodes.doc(addressId), {
      codeHmac: computeCodeHmac(email, code),
      attemptCount: 0,
      expiresAt: Date.now() + SIGN_IN_CODE_LIFETIME_MIN * 60 * 1000,
    });
  });

/** Resolves to whether code is correct. Throwing instead would roll back the attempt count. */
const redeemCode = (email, code) =>
  db.runTransaction(async transaction => {
    const ref = signInCodes.doc(computeHmac(email));
    const stored = (await transaction.get(ref)).data();
    if (
      !stored ||
      stored.expiresAt <= Date.now() ||
      stored.attemptCount >= MAX_ATTEMPT_COUNT
    ) {
      return false;
    }
    const isCorrect = timingSafeEqual(
      Buffer.from(stored.codeHmac),
      Buffer.from(computeCodeHmac(email, code)),
    );
    if (isCorrect) {
      transaction.delete(ref);
    } else {
      transaction.update(ref, { attemptCount: stored.attemptCount + 1 });
    }
    return isCorrect;
  });

/**
 * Anyone can register an unverified account for another person's address.
 * Verifying it would let their password and tokens in, so it gets a new uid.
 */
const getOrCreateVerifiedUser = async email => {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user?.emailVerified) {
    return user;
  }
  if (user) {
    await auth.deleteUser(user.uid);
  }
  return auth.createUser({ email, emailVerified: true });
};

export const requestSignInCode = defineCallable(
  {
    access: 'public',
    secrets: [codeKey, smtpUrl],
    input: {
      email: emailSchema,
      language: v.pipe(v.string(), v.maxLength(MAX_LANGUAGE_TAG_LENGTH)),
    },
  },
  async ({ email, language }) => {
    const code = generateRandomString('0123456789', SIGN_IN_CODE_LENGTH);
    await storeCode(email, code);
    try {
      await sendSignInCode({
        email,
        code,
        language: findBestLanguage([language]),
      });
    } catch (error) {
      // error.message can hold the recipient's address, which stays out of the log.
      logger.error('sendSignInCode failed', {
        code: error.code,
        responseCode: error.responseCode,
      });
      throw createError('mailNotSent', 'the SMTP server did not take the mail');
    }
  },
);

export const issueToken = defineCallable(
  {
    access: 'public',
    secrets: [codeKey],
    input: { email: emailSchema, code: signInCodeSchema },
  },
  async ({ email, code }) => {
    if (!(await redeemCode(email, code))) {
      throw createError('invalidCode', 'code is wrong, expired or used');
    }
    const { uid } = await getOrCreateVerifiedUser(email);
    return { token: await auth.createCustomToken(uid) };
  },
);
