import times from 'lodash/times';
import {
  applyCompletion,
  applyPause,
  createTombstone,
} from '../../../models/session';
import {
  buildProgram,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../support/builders';
import {
  adminDb,
  callAs,
  createId,
  createUser,
  waitUntil,
} from '../support/emulators';
import {
  buildCurrentSession,
  createHousehold,
  createLink,
  createLocalLink,
  deleteEntity,
  fetchLinkContent,
  readDocument,
  readFields,
  saveEntity,
  updateLink,
} from '../support/scenarios';
// After support/emulators, which points the Admin SDK at the emulators.
import { deleteExpiredDocuments } from '../../../functions/src/cleanup';

let owner, member, stranger;

beforeEach(async () => {
  [owner, member, stranger] = await Promise.all(times(3, () => createUser()));
});

const revokeShare = (user, { shareId }) =>
  callAs(user, 'revokeShare', { shareId });

/** Resolves to the page's content once it differs from previousContent. */
const waitForChange = async (url, previousContent) => {
  const { content } = await waitUntil(async () => {
    const current = await fetchLinkContent(url);
    const hasChanged =
      JSON.stringify(current) !== JSON.stringify(previousContent);
    return hasChanged && { content: current };
  });
  return content;
};

describe('the link of a local session', () => {
  let link;

  beforeEach(async () => {
    link = await createLocalLink(owner, {
      program: buildProgram(),
      note: 'Towels',
    });
  });

  test('stores the names and times, and no identity or note', async () => {
    const { startedAt, id } = link.session;

    expect(link.shareId).toMatch(/^[A-Za-z0-9]{22}$/);
    expect(await readDocument(`shareLinks/${link.shareId}`)).toEqual({
      sessionId: id,
      applianceName: 'Washer',
      programName: 'Cotton',
      status: 'running',
      estimatedFinish: startedAt + HOUR_MS,
      plannedSec: 3600,
      startedAt,
      pausedAt: null,
      pausedTotalSec: 0,
      endedAt: null,
      updatedAt: expect.any(Number),
      expiresAt: startedAt + HOUR_MS + DAY_MS,
      revoked: false,
    });
  });

  test('is returned again by a repeated createShare', async () => {
    const { url } = await createLink(owner, link.session, link.appliance);

    expect(url).toBe(link.url);
  });

  test('is not returned to another user who names the same ids', async () => {
    const { url } = await createLink(stranger, link.session, link.appliance);

    expect(url).not.toBe(link.url);
  });

  test('follows updateShare', async () => {
    await updateLink(owner, link, applyPause(link.session, Date.now()));

    expect((await fetchLinkContent(link.url)).status).toBe('paused');
  });

  test.each([
    ['updateShare', () => updateLink(stranger, link, link.session)],
    ['revokeShare', () => revokeShare(stranger, link)],
  ])('refuses %s from another user', async (name, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({
      reason: 'notLinkOwner',
    });
  });

  test('loses its content when revoked, which can be repeated', async () => {
    await revokeShare(owner, link);
    await revokeShare(owner, link);

    const stored = await readDocument(`shareLinks/${link.shareId}`);
    expect(stored.revoked).toBe(true);
    expect(stored).not.toHaveProperty('applianceName');
  });

  test.each([
    ['revoked', () => revokeShare(owner, link)],
    [
      'expired',
      () => adminDb.doc(`shareLinks/${link.shareId}`).update({ expiresAt: 1 }),
    ],
  ])('is not revived once %s', async (description, endLink) => {
    await endLink();

    const result = await updateLink(owner, link, link.session);
    const { url } = await createLink(owner, link.session, link.appliance);

    expect(result).toEqual({ isLive: false });
    expect(url).not.toBe(link.url);
    expect(await fetchLinkContent(link.url)).toBeNull();
  });

  test('follows the document once the household is shared', async () => {
    const content = await fetchLinkContent(link.url);
    await createHousehold({ owner, householdId: link.session.householdId });

    await saveEntity('sessions', applyPause(link.session, Date.now()));

    expect((await waitForChange(link.url, content)).status).toBe('paused');
    expect((await readFields('sessions', link.session)).shareId).toBe(
      link.shareId,
    );
  });

  test('is revoked when another user shares a household with those ids', async () => {
    const content = await fetchLinkContent(link.url);
    const { householdId } = link.session;
    await createHousehold({ owner: stranger, householdId });

    await saveEntity('sessions', { ...link.session, programName: 'Private' });

    expect(await waitForChange(link.url, content)).toBeNull();
  });

  test.each([
    ['a minute short of 24 hours ago', DAY_MS - MINUTE_MS, true],
    ['24 hours ago', DAY_MS, false],
  ])('whose session ended %s', async (description, ageMs, expectedIsLive) => {
    const endedAt = Date.now() - ageMs;
    const session = { ...link.session, startedAt: endedAt - HOUR_MS };

    await updateLink(owner, link, applyCompletion(session, endedAt));

    expect((await fetch(link.url)).ok).toBe(expectedIsLive);
  });
});

describe('the link of a shared session', () => {
  let appliance, session, link;

  beforeEach(async () => {
    ({ appliance } = await createHousehold({ owner, member }));
    session = buildCurrentSession(appliance, owner);
    await saveEntity('sessions', session);
    link = await createLink(member, session, { name: 'Not the real name' });
  });

  test("shows the server's document, not the caller's content", async () => {
    await updateLink(member, { ...link, appliance: { name: 'B' } }, session);

    expect((await fetchLinkContent(link.url)).applianceName).toBe('Washer');
  });

  test('is the same for every member, and is named in the session', async () => {
    expect(await createLink(owner, session, appliance)).toEqual(link);
    expect((await readFields('sessions', session)).shareId).toBe(link.shareId);
  });

  test('can be revoked by another member', async () => {
    await revokeShare(owner, link);

    expect(await fetchLinkContent(link.url)).toBeNull();
    expect((await readFields('sessions', session)).shareId).toBeNull();
  });

  test('cannot be revoked by a stranger', async () => {
    await expect(revokeShare(stranger, link)).rejects.toMatchObject({
      reason: 'notLinkOwner',
    });
  });

  test.each([
    [
      'a pause',
      () => saveEntity('sessions', applyPause(session, Date.now())),
      expect.objectContaining({ status: 'paused' }),
    ],
    [
      'a completion',
      () => saveEntity('sessions', applyCompletion(session, Date.now())),
      expect.objectContaining({ status: 'completed' }),
    ],
    [
      'a renamed appliance',
      () => saveEntity('appliances', { ...appliance, name: 'Basement' }),
      expect.objectContaining({ applianceName: 'Basement' }),
    ],
    [
      'a deleted session',
      () => saveEntity('sessions', createTombstone(session)),
      null,
    ],
    ['a deleted appliance', () => deleteEntity('appliances', appliance), null],
  ])('follows %s', async (description, applyChange, expectedContent) => {
    const content = await fetchLinkContent(link.url);

    await applyChange();

    expect(await waitForChange(link.url, content)).toEqual(expectedContent);
  });
});

describe('createShare', () => {
  test.each([
    ['is completed', { status: 'completed', endedAt: Date.now() }],
    ['finished over 24 hours ago', { startedAt: Date.now() - 26 * HOUR_MS }],
  ])('refuses a session that %s', async (description, fields) => {
    await expect(createLocalLink(owner, fields)).rejects.toMatchObject({
      reason: 'sessionEnded',
    });
  });

  test('allows 60 links an hour', async () => {
    await adminDb
      .doc(`rateLimits/createdLinks:${owner.uid}`)
      .set({ count: 59, expiresAt: Date.now() + HOUR_MS });

    await createLocalLink(owner);

    await expect(createLocalLink(owner)).rejects.toMatchObject({
      reason: 'tooManyRequests',
    });
  });
});

test('deleteExpiredDocuments deletes what has expired, and nothing else', async () => {
  const createPaths = async expiresAt => {
    const { shareId } = await createLocalLink(owner);
    const paths = [
      `shareLinks/${shareId}`,
      ...['invites', 'signInCodes', 'rateLimits'].map(
        collection => `${collection}/${createId()}`,
      ),
    ];
    await Promise.all(
      paths.map(path => adminDb.doc(path).set({ expiresAt }, { merge: true })),
    );
    return [...paths, `shareLinkOwners/${shareId}`];
  };
  const expiredPaths = await createPaths(Date.now());
  const validPaths = await createPaths(Date.now() + 5 * MINUTE_MS);

  await deleteExpiredDocuments.run();

  const snapshots = await adminDb.getAll(
    ...[...expiredPaths, ...validPaths].map(path => adminDb.doc(path)),
  );
  expect(
    snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path),
  ).toEqual(validPaths);
});
