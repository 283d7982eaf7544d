import omit from 'lodash/omit';
import { LANGUAGE_CODES } from '../../../i18n/languages';
import { buildProgram } from '../../support/builders';
import { adminDb, callAs, createUser } from '../support/emulators';
import { createLocalLink, getPageUrl } from '../support/scenarios';

const MAX_TRANSFER_BYTES = 15000;

let user, link;

beforeAll(async () => {
  user = await createUser({ displayName: 'Private Name' });
  link = await createLocalLink(user, {
    program: buildProgram(),
    note: 'Private note',
  });
});

const fetchPage = async (url, headers) => {
  const response = await fetch(url, { headers });
  return {
    status: response.status,
    headers: omit(Object.fromEntries(response.headers), 'date'),
    body: await response.text(),
  };
};

test('the page holds no identity, household, session id or note', async () => {
  const { status, body } = await fetchPage(link.url);

  expect(status).toBe(200);
  [
    user.uid,
    user.email,
    link.session.householdId,
    link.session.id,
    'Private',
  ].forEach(text => expect(body).not.toContain(text));
});

test('the page is not cached, indexed or framed, and sets no cookie', async () => {
  const { headers } = await fetchPage(link.url);

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
    'content-security-policy': expect.stringMatching(
      /^default-src 'none'; script-src 'sha256-[^']+';.*frame-ancestors 'none'$/,
    ),
  });
  expect(headers).not.toHaveProperty('set-cookie');
});

test.each(LANGUAGE_CODES)(
  'the page is in %s on request, within 15 KB compressed',
  async language => {
    const { headers, body } = await fetchPage(link.url, {
      'Accept-Language': `xx, ${language};q=0.8`,
    });

    expect(body).toContain(`<html lang="${language}">`);
    expect(body).not.toMatch(/\{\{|>page\./);
    expect(headers['content-encoding']).toBe('gzip');
    expect(Number(headers['content-length'])).toBeLessThan(MAX_TRANSFER_BYTES);
  },
);

test.each(['*', 'ar-EG', 'en-a', 'en_US;;q=x', '"><script>'])(
  'Accept-Language %s gets the English page',
  async language => {
    const { status, body } = await fetchPage(link.url, {
      'Accept-Language': language,
    });

    expect(status).toBe(200);
    expect(body).toContain('<html lang="en">');
  },
);

test('a query string or trailing slash from a messaging app is ignored', async () => {
  expect((await fetchPage(`${link.url}/?utm_source=chat`)).status).toBe(200);
});

test('revoked, expired, unknown and malformed ids get one identical response', async () => {
  const revoked = await createLocalLink(user);
  await callAs(user, 'revokeShare', { shareId: revoked.shareId });
  const expired = await createLocalLink(user);
  await adminDb
    .doc(`shareLinks/${expired.shareId}`)
    .update({ expiresAt: Date.now() });
  const otherIds = ['a'.repeat(22), '', 'short', 'a/b', '%3Cb%3E', '__name__'];

  const [first, ...others] = await Promise.all(
    [revoked.url, expired.url, ...otherIds.map(getPageUrl)].map(url =>
      fetchPage(url),
    ),
  );

  expect(first.status).toBe(404);
  expect(first.body).toContain('<h1>This session is no longer shared</h1>');
  others.forEach(page => expect(page).toEqual(first));
});

test('a link that cannot be rendered is not reported as revoked', async () => {
  const { shareId, url } = await createLocalLink(user);
  await adminDb.doc(`shareLinks/${shareId}`).update({ startedAt: NaN });

  const { status, body } = await fetchPage(url);

  expect(status).toBe(503);
  expect(body).toContain('This session could not be loaded');
});

test('POST is refused', async () => {
  expect((await fetch(link.url, { method: 'POST' })).status).toBe(405);
});
