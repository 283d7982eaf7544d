import times from 'lodash/times';
import { HOUR_MS, MINUTE_MS } from '../../support/builders';
import {
  adminAuth,
  adminDb,
  callAs,
  callAuth,
  createEmail,
  createId,
  createUser,
  readMail,
  readSignInCode,
} from '../support/emulators';

const INVALID_CODE = { status: 'PERMISSION_DENIED', reason: 'invalidCode' };

const requestCode = (email, language = 'en') =>
  callAs(null, 'requestSignInCode', { email, language });

const receiveCode = async email => {
  await requestCode(email);
  return readSignInCode(email);
};

const issueToken = (email, code) => callAs(null, 'issueToken', { email, code });

/** Resolves to the claims of the ID token that the code leads to. */
const signInWithCode = async (email, code) => {
  const { token } = await issueToken(email, code);
  const { idToken } = await callAuth('signInWithCustomToken', { token });
  return adminAuth.verifyIdToken(idToken);
};

const enterWrongCodes = (email, code, count) =>
  Promise.allSettled(
    times(count, () =>
      issueToken(email, code === '000000' ? '000001' : '000000'),
    ),
  );

const findNewestCodeDocument = async () => {
  const query = adminDb.collection('signInCodes').orderBy('expiresAt', 'desc');
  return (await query.limit(1).get()).docs[0];
};

test('a mailed code signs a new address in as a verified user', async () => {
  const email = createEmail();

  const claims = await signInWithCode(email, await receiveCode(email));

  expect(claims).toMatchObject({ email, email_verified: true });
});

test('the mail states the code and its lifetime, in English for an unknown language', async () => {
  const email = createEmail();

  await requestCode(email, 'pt-BR');

  const [{ text }] = await readMail(email);
  expect(text).toMatch(/sign in:\s+\d{6}\s+It works once .* 10 minutes\./);
});

test('a verified account keeps its uid, whatever the case and spacing of the address', async () => {
  const { uid, email } = await createUser();
  await requestCode(` ${email.toUpperCase()} `);

  const claims = await signInWithCode(email, await readSignInCode(email));

  expect(claims.uid).toBe(uid);
});

test('an unverified account is replaced, and its password stops working', async () => {
  const { uid, email, password } = await createUser({ emailVerified: false });

  const claims = await signInWithCode(email, await receiveCode(email));

  expect(claims.uid).not.toBe(uid);
  const reply = await callAuth('signInWithPassword', { email, password });
  expect(reply.error.code).toBe(400);
});

test('replies are the same with and without an account', async () => {
  const collectReplies = async email => [
    await issueToken(email, '000000').catch(error => error.message),
    await requestCode(email),
  ];

  expect(await collectReplies((await createUser()).email)).toEqual(
    await collectReplies(createEmail()),
  );
});

test('a code works once, even when entered twice at the same time', async () => {
  const email = createEmail();
  const code = await receiveCode(email);

  const results = await Promise.allSettled(
    times(2, () => issueToken(email, code)),
  );

  expect(results.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('a code does not sign in another address', async () => {
  const code = await receiveCode(createEmail());

  await expect(issueToken(createEmail(), code)).rejects.toMatchObject(
    INVALID_CODE,
  );
});

test('the fifth attempt can succeed', async () => {
  const email = createEmail();
  const code = await receiveCode(email);
  await enterWrongCodes(email, code, 4);

  expect(await signInWithCode(email, code)).toMatchObject({ email });
});

test('the sixth attempt fails with the correct code', async () => {
  const email = createEmail();
  const code = await receiveCode(email);
  await enterWrongCodes(email, code, 5);

  await expect(issueToken(email, code)).rejects.toMatchObject(INVALID_CODE);
});

test('a code expires after 10 minutes', async () => {
  const email = createEmail();
  const requestedAt = Date.now();
  const code = await receiveCode(email);
  const stored = await findNewestCodeDocument();
  const issuedAt = stored.get('expiresAt') - 10 * MINUTE_MS;

  await stored.ref.update({ expiresAt: issuedAt });

  expect(issuedAt).toBeGreaterThanOrEqual(requestedAt);
  await expect(issueToken(email, code)).rejects.toMatchObject(INVALID_CODE);
});

test('neither the address nor the code is stored', async () => {
  await receiveCode(createEmail());

  const stored = await findNewestCodeDocument();

  expect({ id: stored.id, ...stored.data() }).toEqual({
    id: expect.stringMatching(/^[0-9a-f]{64}$/),
    codeHmac: expect.stringMatching(/^[0-9a-f]{64}$/),
    attemptCount: 0,
    expiresAt: expect.any(Number),
  });
});

test('an address gets five codes an hour, and the last stays valid', async () => {
  const email = createEmail();
  for (let count = 0; count < 5; count += 1) {
    await requestCode(email);
  }

  await expect(requestCode(email)).rejects.toMatchObject({
    reason: 'tooManyRequests',
  });
  expect(await readMail(email)).toHaveLength(5);
  expect(await issueToken(email, await readSignInCode(email))).toHaveProperty(
    'token',
  );
});

describe('after 500 codes in all', () => {
  const limitRef = adminDb.doc('rateLimits/codesOverall:all');

  afterEach(() => limitRef.delete());

  test('no address gets one within the hour', async () => {
    await limitRef.set({ count: 500, expiresAt: Date.now() + HOUR_MS });

    await expect(requestCode(createEmail())).rejects.toMatchObject({
      reason: 'tooManyRequests',
    });
  });

  test('codes are sent again once the hour has passed', async () => {
    await limitRef.set({ count: 500, expiresAt: Date.now() });

    expect(await receiveCode(createEmail())).toMatch(/^\d{6}$/);
  });
});

test('a mail that the SMTP server refuses is reported', async () => {
  await expect(
    requestCode(`${createId()}@rejected.test`),
  ).rejects.toMatchObject({ status: 'UNAVAILABLE', reason: 'mailNotSent' });
});
