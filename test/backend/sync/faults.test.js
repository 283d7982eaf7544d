import { getErrorKey } from '../../../models/backendError';
import { signInWithPassword } from '../../../services/accountService';
import { selectAccountStatus } from '../../../store/accountSelectors';
import { selectAppliances } from '../../../store/selectors';
import { selectPendingCount } from '../../../store/syncSelectors';
import { adminAuth, createUser } from '../support/emulators';
import {
  launchClient,
  readServerSession,
  setUpOwner,
  startWasher,
  waitForStatus,
  waitUntilSynced,
} from './support/clients';

// The Auth SDK does not clear its 30-second timeout after a failed fetch, which would delay Jest's exit.
const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
afterAll(() =>
  setTimeoutSpy.mock.results.forEach(({ value: timer }) => timer.unref()),
);

describe('an unreachable server', () => {
  test('fails a sign-in with a clear error and leaves local mode', async () => {
    const client = await launchClient();
    const user = await createUser();
    client.network.setMode('refused');

    const errorKey = await client
      .dispatch(signInWithPassword(user))
      .catch(getErrorKey);

    expect(errorKey).toBe('backendErrors.unavailable');
    expect(client.select(selectAccountStatus)).toBe('signedOut');
  });

  test('gives empty cached snapshots at launch, which remove nothing', async () => {
    const { owner, householdId } = await setUpOwner();
    owner.network.setMode('refused');

    await owner.relaunch();
    await waitForStatus(owner, householdId, 'offline');

    expect(owner.select(selectAppliances, householdId)).toHaveLength(2);
    expect(owner.select(selectAccountStatus)).toBe('signedIn');
    expect(owner.getNotices()).toEqual([]);
  });
});

test('a hanging server delays neither reminders nor a flush, and is shown as offline', async () => {
  const { owner, householdId } = await setUpOwner();
  owner.network.setMode('stalled');

  const { id } = startWasher(owner);
  await owner.runtime.flush();
  await waitForStatus(owner, householdId, 'offline');
  expect(owner.platform.fakeNotifier.getScheduledReminders()).toHaveLength(3);
  expect(owner.select(selectPendingCount, householdId)).toBe(1);

  owner.network.setMode('open');
  await waitUntilSynced(householdId, owner);
  expect((await readServerSession(householdId, id)).status).toBe('running');
});

describe('a credential that expires with changes queued', () => {
  const setUpExpiredCredential = async () => {
    const { owner, householdId } = await setUpOwner();
    owner.goOffline();
    const session = startWasher(owner);
    await owner.kill();
    // The SDK discards the stored credential of a disabled user, as it does a revoked one.
    await adminAuth.updateUser(owner.user.uid, { disabled: true });
    owner.goOnline();
    await owner.launch();
    await waitForStatus(owner, householdId, 'expired');
    await adminAuth.updateUser(owner.user.uid, { disabled: false });
    return { owner, householdId, session };
  };

  test('keeps data and queue, which is sent after the next sign-in', async () => {
    const { owner, householdId, session } = await setUpExpiredCredential();
    expect(owner.getSession(session.id)).toEqual(session);

    await owner.dispatch(signInWithPassword(owner.user));
    await waitUntilSynced(householdId, owner);

    expect(await readServerSession(householdId, session.id)).toBeDefined();
  });

  test('does not hand them to another account', async () => {
    const { owner, householdId } = await setUpExpiredCredential();

    const errorKey = await owner
      .dispatch(signInWithPassword(await createUser()))
      .catch(getErrorKey);

    expect(errorKey).toBe('backendErrors.differentAccount');
    expect(owner.select(selectAccountStatus)).toBe('expired');
    expect(owner.select(selectPendingCount, householdId)).toBe(1);
  });

  test('keeps a write that was in flight at that moment', async () => {
    const { owner, householdId } = await setUpOwner();
    owner.network.setMode('stalled');
    const { id } = startWasher(owner);
    await owner.runtime.saveState();

    await (await owner.runtime.backend.load()).auth.signOut();
    await waitForStatus(owner, householdId, 'expired');
    owner.network.resetFirestore();
    owner.network.setMode('open');
    await owner.dispatch(signInWithPassword(owner.user));
    await waitUntilSynced(householdId, owner);

    expect(await readServerSession(householdId, id)).toBeDefined();
  });
});
