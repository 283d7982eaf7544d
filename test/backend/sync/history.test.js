import { Timestamp } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import {
  fromDocumentFields,
  toDocumentFields,
} from '../../../models/documents';
import { signInWithPassword, signOut } from '../../../services/accountService';
import { deleteSession } from '../../../services/sessionService';
import { UPLOAD_BATCH_SIZE } from '../../../services/sync/historyUploader';
import { selectHousehold } from '../../../store/selectors';
import { selectUploads } from '../../../store/syncSelectors';
import {
  buildCompletedSession,
  buildSession,
  HOUR_MS,
  START_MS,
} from '../../support/builders';
import { adminDb, runWithoutTriggers } from '../support/emulators';
import {
  getServerReference,
  launchSignedInClient,
  listSessions,
  setUpLocalHousehold,
  setUpOwner,
  shareAsOwner,
  waitForStatus,
  waitUntil,
  waitUntilSynced,
} from './support/clients';

// The app parses every document that it reads, so these calls count its reads.
jest.mock('../../../models/documents', () => {
  const actual = jest.requireActual('../../../models/documents');
  return { ...actual, fromDocumentFields: jest.fn(actual.fromDocumentFields) };
});

const buildHistory = (sessionCount, fields) =>
  times(sessionCount, index =>
    buildCompletedSession({
      id: `session-${index}`,
      startedAt: START_MS - (sessionCount - index + 100) * 6 * HOUR_MS,
      ...fields,
    }),
  );

const writeToServer = async (householdId, sessions, getUpdatedAt) => {
  for (const rows of chunk(sessions, 500)) {
    const batch = adminDb.batch();
    rows.forEach(session =>
      batch.set(getServerReference(householdId, `sessions/${session.id}`), {
        ...toDocumentFields(session),
        updatedAt: Timestamp.fromMillis(getUpdatedAt(session)),
      }),
    );
    await batch.commit();
  }
};

const countServerSessions = async householdId => {
  const sessions = adminDb.collection(`households/${householdId}/sessions`);
  return (await sessions.count().get()).data().count;
};

// A trigger run for each of these thousands of rows would occupy the emulator for minutes.
let enableTriggers;
let triggersEnabled;
beforeAll(
  () =>
    new Promise(onDisabled => {
      triggersEnabled = runWithoutTriggers(
        () =>
          new Promise(resolve => {
            enableTriggers = resolve;
            onDisabled();
          }),
      );
    }),
);
afterAll(() => {
  enableTriggers();
  return triggersEnabled;
});

describe('sharing a household with history', () => {
  const SESSION_COUNT = UPLOAD_BATCH_SIZE + 20;

  /** Takes the owner offline once the first batch is acknowledged. */
  const setUpInterruptedUpload = async () => {
    const { owner, householdId } = await setUpLocalHousehold([
      ...buildHistory(SESSION_COUNT),
      buildSession({ id: 'active', startedAt: Date.now() }),
    ]);
    const unsubscribe = owner.runtime.store.subscribe(() => {
      if (owner.select(selectUploads)[householdId]?.id) {
        unsubscribe();
        owner.goOffline();
      }
    });
    await shareAsOwner(owner, householdId);
    await waitUntil(() => !owner.platform.device.isConnected);
    return { owner, householdId };
  };

  test('sends the active session first and resumes the history after a relaunch', async () => {
    const { owner, householdId } = await setUpInterruptedUpload();
    expect(await countServerSessions(householdId)).toBe(UPLOAD_BATCH_SIZE + 1);

    await owner.relaunch();
    owner.goOnline();
    await waitUntilSynced(householdId, owner);

    const sessions = await listSessions(owner, householdId);
    expect(await countServerSessions(householdId)).toBe(SESSION_COUNT + 1);
    expect(sessions.map(session => session.startedBy)).toEqual(
      times(SESSION_COUNT + 1, () => owner.user.uid),
    );
  });

  test('loses nothing at a sign-out, and continues at the next sign-in', async () => {
    const { owner, householdId } = await setUpInterruptedUpload();

    await owner.dispatch(signOut());
    expect(owner.select(selectHousehold, householdId).isShared).toBe(false);
    expect(await listSessions(owner, householdId)).toHaveLength(
      SESSION_COUNT + 1,
    );

    owner.goOnline();
    await owner.dispatch(signInWithPassword(owner.user));
    await waitUntilSynced(householdId, owner);
    expect(await countServerSessions(householdId)).toBe(SESSION_COUNT + 1);
  });

  test('retries a denied batch row by row', async () => {
    const { owner, householdId } = await setUpInterruptedUpload();
    const [conflicting] = buildHistory(SESSION_COUNT, {
      startedBy: owner.user.uid,
      note: 'Completed first',
    }).slice(-1);
    await writeToServer(householdId, [conflicting], Date.now);

    owner.goOnline();
    await waitUntilSynced(householdId, owner);

    expect(await countServerSessions(householdId)).toBe(SESSION_COUNT + 1);
    expect(await listSessions(owner, householdId)).toContainEqual({
      ...conflicting,
      householdId,
    });
  });

  test('does not upload a row that was deleted meanwhile', async () => {
    const { owner, householdId } = await setUpInterruptedUpload();
    const [deleted] = buildHistory(SESSION_COUNT, { householdId }).slice(-1);
    owner.dispatch(deleteSession(deleted));
    owner.endUndoPeriod();

    owner.goOnline();
    await waitUntilSynced(householdId, owner);

    const sessions = await listSessions(owner, householdId);
    expect(sessions.map(({ id }) => id)).not.toContain(deleted.id);
    expect(sessions).toHaveLength(SESSION_COUNT);
  });
});

describe('catching up', () => {
  test('a relaunch with 5,000 synced sessions reads only recently changed ones', async () => {
    const { owner, householdId } = await setUpOwner();
    await owner.kill();
    const history = buildHistory(5000, { startedBy: owner.user.uid });
    await writeToServer(householdId, history, session => session.endedAt);
    await owner.launch();
    await waitUntilSynced(householdId, owner);
    await owner.kill();
    const changed = { ...history[0], note: 'Changed' };
    await writeToServer(householdId, [changed], () => START_MS);
    fromDocumentFields.mockClear();

    await owner.launch();
    await waitUntilSynced(householdId, owner);

    const readIds = fromDocumentFields.mock.calls.map(([{ id }]) => id);
    expect(new Set(readIds)).toEqual(
      new Set([
        householdId,
        'washer',
        'dryer',
        'cotton',
        history.at(-1).id,
        changed.id,
      ]),
    );
    const sessions = await listSessions(owner, householdId);
    expect(sessions).toHaveLength(5000);
    expect(sessions).toContainEqual({ ...changed, householdId });
  });

  test('pages through rows that share one updatedAt', async () => {
    const { owner, householdId } = await setUpOwner();
    await owner.kill();
    const history = buildHistory(600, { startedBy: owner.user.uid });
    await writeToServer(householdId, history, () => START_MS);

    await owner.launch();
    await waitUntilSynced(householdId, owner);

    expect(await listSessions(owner, householdId)).toHaveLength(600);
  });

  test('does not advance the cursor past rows that could not be archived', async () => {
    const { owner, householdId } = await setUpOwner();
    await owner.kill();
    const history = buildHistory(3, { startedBy: owner.user.uid });
    await writeToServer(householdId, history, session => session.endedAt);
    const { hooks } = owner.platform.storage;
    hooks.beforeWrite = key =>
      key.startsWith('archive:') && Promise.reject(new Error('disk full'));
    await owner.launch();
    await waitForStatus(owner, householdId, 'offline');

    await owner.kill();
    hooks.beforeWrite = null;
    await owner.launch();
    await waitUntilSynced(householdId, owner);

    expect(await listSessions(owner, householdId)).toHaveLength(3);
  });

  test("a tombstone removes the row from another device's archive", async () => {
    const { owner, householdId } = await setUpOwner(buildHistory(2));
    const tablet = await launchSignedInClient({ user: owner.user });
    await waitUntilSynced(householdId, tablet);
    await tablet.kill();
    const [deleted, kept] = await listSessions(owner, householdId);
    owner.dispatch(deleteSession(deleted));
    owner.endUndoPeriod();
    await waitUntilSynced(householdId, owner);

    await tablet.launch();
    await waitUntilSynced(householdId, tablet);

    expect(await listSessions(tablet, householdId)).toEqual([kept]);
  });
});
