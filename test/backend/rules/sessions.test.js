import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  Timestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import omit from 'lodash/omit';
import times from 'lodash/times';
import { canOverwriteSession } from '../../../models/conflict';
import {
  applyCancellation,
  applyCompletion,
  applyPause,
  applyStop,
  createTombstone,
} from '../../../models/session';
import { buildSession, MINUTE_MS, START_MS } from '../../support/builders';
import { createId } from '../support/emulators';
import {
  getUserId,
  isAllowed,
  setUpRules,
  addUpdatedAt,
  toDocument,
} from '../support/rules';

const { findAllowedRoles, getDatabase, seedDocument, seedHousehold } =
  setUpRules();

const running = buildSession({ startedBy: 'member' });
const measuring = buildSession({ startedBy: 'member', durationMin: null });
const tombstone = createTombstone(running);

/** Returns one version of the session for each status, as of elapsedMin. */
const buildVersions = elapsedMin => {
  const nowMs = START_MS + elapsedMin * MINUTE_MS;
  return [
    { ...measuring, pausedTotalSec: elapsedMin },
    ...[applyPause, applyStop, applyCancellation, applyCompletion].map(apply =>
      apply(measuring, nowMs),
    ),
    tombstone,
  ];
};

let parent;

beforeAll(async () => {
  parent = `${await seedHousehold()}/sessions`;
});

const seedSession = async (session, serverFields) => {
  const path = `${parent}/${createId()}`;
  await seedDocument(path, { ...toDocument(session), ...serverFields });
  return path;
};

const getMemberRef = (path = `${parent}/${createId()}`) =>
  doc(getDatabase('member'), path);

describe('access', () => {
  test.each([
    ['get', (db, path) => getDoc(doc(db, path))],
    ['get of an absent session', db => getDoc(doc(db, parent, 'absent'))],
    ['list', db => getDocs(collection(db, parent))],
  ])('allows %s to members only', async (operation, sendRequest) => {
    const path = await seedSession(running);

    const roles = await findAllowedRoles(db => sendRequest(db, path));

    expect(roles).toEqual(['owner', 'member']);
  });

  test('members create sessions under their own uid', async () => {
    const roles = await findAllowedRoles((db, role) =>
      setDoc(
        doc(db, parent, createId()),
        toDocument({ ...running, startedBy: getUserId(role) }),
      ),
    );

    expect(roles).toEqual(['owner', 'member']);
  });

  test("nobody creates a session under another user's uid", async () => {
    const roles = await findAllowedRoles(db =>
      setDoc(doc(db, parent, createId()), toDocument(running)),
    );

    expect(roles).toEqual(['member']);
  });

  describe.each([
    ['owner', ['owner']],
    ['member', ['member']],
    ['formerMember', []],
  ])('a session started by %s', (startedBy, expectedRoles) => {
    const session = { ...running, startedBy };

    test.each([
      ['paused', applyPause(session, START_MS)],
      ['completed', applyCompletion(session, START_MS)],
      ['deleted', createTombstone(session)],
    ])(`becomes %s for [${expectedRoles}] only`, async (status, next) => {
      const path = await seedSession(session);

      const roles = await findAllowedRoles(db =>
        setDoc(doc(db, path), toDocument(next)),
      );

      expect(roles).toEqual(expectedRoles);
    });

    test('cannot be taken over by rewriting startedBy', async () => {
      const path = await seedSession(session);

      const roles = await findAllowedRoles((db, role) =>
        updateDoc(doc(db, path), addUpdatedAt({ startedBy: getUserId(role) })),
      );

      expect(roles).toEqual(expectedRoles);
    });

    test('has its document deleted by nobody', async () => {
      const path = await seedSession(session);

      expect(await findAllowedRoles(db => deleteDoc(doc(db, path)))).toEqual(
        [],
      );
    });
  });

  test('a batch of 250 history rows is within the access limit', async () => {
    const batch = writeBatch(getDatabase('member'));
    times(250, () =>
      batch.set(getMemberRef(), toDocument(applyCompletion(running, START_MS))),
    );

    expect(await isAllowed(batch.commit())).toBe(true);
  });
});

describe.each(buildVersions(10))('a $status session', current => {
  test('can be created and replayed', async () => {
    const ref = getMemberRef();

    expect(await isAllowed(setDoc(ref, toDocument(current)))).toBe(true);
    expect(await isAllowed(setDoc(ref, toDocument(current)))).toBe(true);
  });

  test.each(buildVersions(20).filter(next => next !== current))(
    'takes a later $status write exactly when canOverwriteSession says so',
    async next => {
      const ref = getMemberRef(await seedSession(current));

      expect(await isAllowed(setDoc(ref, toDocument(next)))).toBe(
        canOverwriteSession(current, next),
      );
    },
  );
});

describe('fields', () => {
  test.each([
    { shareId: 'link' },
    { replacedBy: 'other' },
    { role: 'owner' },
    { applianceId: 'a/b' },
    { applianceType: 'fridge' },
    { programId: 7 },
    { programName: '' },
    { kind: 'alarm' },
    { kind: 'measure' },
    { plannedSec: null },
    { plannedSec: 59 },
    { plannedSec: 86401 },
    { createdAt: -1 },
    { startedAt: '2027' },
    { startedAt: 8.64e15 },
    { pausedAt: 1.5 },
    { pausedTotalSec: -1 },
    { endedAt: true },
    { confirmedAt: 'now' },
    { status: 'overdue', endedAt: START_MS },
    { status: 'paused' },
    { status: 'completed' },
    { status: 'deleted' },
    { note: 'a'.repeat(81) },
    { updatedAt: Timestamp.fromMillis(1000) },
  ])('%j is refused', async change => {
    const data = { ...toDocument(running), ...change };
    const existingRef = getMemberRef(await seedSession(running));

    expect(await isAllowed(setDoc(getMemberRef(), data))).toBe(false);
    expect(await isAllowed(updateDoc(existingRef, data))).toBe(false);
  });

  test.each(Object.keys(toDocument(running)))('%s is required', async key => {
    const data = omit(toDocument(running), key);

    expect(await isAllowed(setDoc(getMemberRef(), data))).toBe(false);
  });

  test.each([
    { applianceId: 'dryer' },
    { createdAt: START_MS + 1 },
    { startedBy: 'owner' },
    { shareId: null },
    { shareId: deleteField() },
  ])('an update cannot set %j', async change => {
    const ref = getMemberRef(await seedSession(running, { shareId: 'link' }));

    expect(await isAllowed(updateDoc(ref, addUpdatedAt(change)))).toBe(false);
  });

  test.each([
    ['a merged completion', applyCompletion(running, START_MS), true],
    ['a tombstone', tombstone, false],
  ])("the server's fields do not block %s", async (name, next, merge) => {
    const path = await seedSession(applyCancellation(running, START_MS), {
      shareId: 'link',
      replacedBy: 'other',
    });

    const request = setDoc(getMemberRef(path), toDocument(next), { merge });

    expect(await isAllowed(request)).toBe(true);
  });
});
