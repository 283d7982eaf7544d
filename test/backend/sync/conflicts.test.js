import {
  deleteAppliance,
  saveAppliance,
} from '../../../services/applianceService';
import { deleteProgram, saveProgram } from '../../../services/programService';
import {
  cancelSession,
  deleteSession,
  finishSession,
  pauseSession,
} from '../../../services/sessionService';
import {
  selectActiveSession,
  selectAppliance,
  selectProgram,
} from '../../../store/selectors';
import { reminderModeChanged } from '../../../store/settingsSlice';
import { DAY_MS, MINUTE_MS } from '../../support/builders';
import {
  launchSignedInClient,
  listSessions,
  readServer,
  readServerSession,
  setUpHousehold,
  setUpOwner,
  startWasher,
  waitForSessionStatus,
  waitUntil,
  waitUntilSynced,
} from './support/clients';

const dispatchAt = (client, nowMs, action) => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  const result = client.dispatch(action);
  clock.mockRestore();
  client.endUndoPeriod();
  return result;
};

/** The member runs the washer, and the owner has seen that. */
const setUpRunningSession = async () => {
  const household = await setUpHousehold();
  const session = startWasher(household.member);
  await waitForSessionStatus(session.id, 'running', household.owner);
  await waitUntilSynced(household.householdId, household.member);
  return { ...household, session };
};

const setUpTwoOwnerDevices = async () => {
  const { owner, householdId } = await setUpOwner();
  const tablet = await launchSignedInClient({ user: owner.user });
  await waitUntilSynced(householdId, tablet);
  return { phone: owner, tablet, householdId };
};

describe('sessions', () => {
  test("another member's confirmation wins over the starter's offline pause", async () => {
    const { owner, member, householdId, session } = await setUpRunningSession();
    member.goOffline();
    member.dispatch(pauseSession(session.id));
    dispatchAt(owner, session.startedAt + MINUTE_MS, finishSession(session.id));
    await waitUntilSynced(householdId, owner);

    member.goOnline();
    await waitUntilSynced(householdId, member);

    expect(member.getSession(session.id).status).toBe('completed');
    expect(member.getSession(session.id)).toEqual(owner.getSession(session.id));
    expect(member.getNotices()).toEqual([]);
  });

  test('a completion wins over a cancellation that arrived first', async () => {
    const { owner, member, householdId, session } = await setUpRunningSession();
    owner.goOffline();
    dispatchAt(owner, Date.now(), finishSession(session.id));
    dispatchAt(member, Date.now(), cancelSession(session.id));
    await waitUntilSynced(householdId, member);

    owner.goOnline();
    await waitForSessionStatus(session.id, 'completed', member);

    expect((await readServerSession(householdId, session.id)).status).toBe(
      'completed',
    );
  });

  test('the first completion to arrive keeps its times', async () => {
    const { owner, member, householdId, session } = await setUpRunningSession();
    const firstAt = session.startedAt + 20 * MINUTE_MS;
    member.goOffline();
    dispatchAt(member, firstAt - MINUTE_MS, finishSession(session.id));
    dispatchAt(owner, firstAt, finishSession(session.id));
    await waitUntilSynced(householdId, owner);

    member.goOnline();
    await waitUntilSynced(householdId, member);

    expect(member.getSession(session.id).confirmedAt).toBe(firstAt);
  });

  test('a deletion wins over a later completion', async () => {
    const { owner, member, householdId, session } = await setUpRunningSession();
    member.goOffline();
    dispatchAt(member, Date.now(), finishSession(session.id));
    const completed = dispatchAt(owner, Date.now(), finishSession(session.id));
    dispatchAt(owner, Date.now(), deleteSession(completed));
    await waitUntilSynced(householdId, owner);

    member.goOnline();
    await waitUntilSynced(householdId, member);

    expect(await listSessions(member, householdId)).toEqual([]);
  });

  test('of two offline starts the later stays, and the other starter is told', async () => {
    const { owner, member } = await setUpHousehold();
    [owner, member].forEach(client => client.goOffline());
    const earlier = startWasher(member, { atMs: Date.now() - MINUTE_MS });
    const later = startWasher(owner);

    [owner, member].forEach(client => client.goOnline());
    await waitForSessionStatus(earlier.id, 'cancelled', member);
    await waitForSessionStatus(later.id, 'running', member);

    expect(owner.select(selectActiveSession, 'washer').id).toBe(later.id);
    expect(member.getNotices()).toEqual([{ kind: 'replaced', name: 'Washer' }]);
    expect(owner.getNotices()).toEqual([]);
  });

  test("the starter's confirmation replaces the server's cancellation", async () => {
    const { owner, member, householdId } = await setUpHousehold();
    owner.goOffline();
    const earlier = startWasher(member, { atMs: Date.now() - MINUTE_MS });
    await waitUntilSynced(householdId, member);
    member.goOffline();
    startWasher(owner);
    owner.goOnline();
    await waitUntil(
      async () => (await readServerSession(householdId, earlier.id)).replacedBy,
    );

    dispatchAt(member, Date.now(), finishSession(earlier.id));
    member.goOnline();
    await waitUntilSynced(householdId, member);

    expect((await readServerSession(householdId, earlier.id)).status).toBe(
      'completed',
    );
    expect(member.getNotices()).toEqual([]);
  });

  test('reminders follow remote changes', async () => {
    const { owner, member, session } = await setUpRunningSession();
    const countReminders = async client => {
      await client.runtime.flush();
      return client.platform.fakeNotifier.getScheduledReminders().length;
    };
    owner.dispatch(reminderModeChanged({ sessionId: session.id, mode: 'on' }));
    expect(await countReminders(owner)).toBe(3);

    member.dispatch(pauseSession(session.id));
    await waitForSessionStatus(session.id, 'paused', owner);

    expect(await countReminders(owner)).toBe(0);
  });
});

describe('appliances and programs', () => {
  test('the last write to arrive wins, whatever the device clocks say', async () => {
    const { phone, tablet, householdId } = await setUpTwoOwnerDevices();
    const washer = phone.select(selectAppliance, 'washer');
    tablet.goOffline();
    dispatchAt(tablet, 0, saveAppliance({ ...washer, name: 'Last' }));
    dispatchAt(
      phone,
      Date.now() + DAY_MS,
      saveAppliance({ ...washer, name: 'First' }),
    );
    await waitUntilSynced(householdId, phone);

    tablet.goOnline();
    await waitUntil(
      () => phone.select(selectAppliance, 'washer').name === 'Last',
    );

    expect(tablet.select(selectAppliance, 'washer').name).toBe('Last');
  });

  test('an offline edit does not revive a deleted program', async () => {
    const { phone, tablet, householdId } = await setUpTwoOwnerDevices();
    const program = phone.select(selectProgram, 'cotton');
    tablet.goOffline();
    tablet.dispatch(saveProgram({ ...program, name: 'Edited' }));
    phone.dispatch(deleteProgram('cotton'));
    await waitUntilSynced(householdId, phone);

    tablet.goOnline();
    await waitUntilSynced(householdId, tablet);

    expect(tablet.select(selectProgram, 'cotton')).toBeUndefined();
    expect(await readServer(householdId, 'programs/cotton')).toBeUndefined();
  });

  test('deleting an appliance removes its programs and active session for a member', async () => {
    const { owner, member, session } = await setUpRunningSession();

    owner.dispatch(deleteAppliance('washer'));
    await waitForSessionStatus(session.id, 'deleted', member);
    await waitUntil(() => !member.select(selectAppliance, 'washer'));
    await waitUntil(() => !member.select(selectProgram, 'cotton'));

    expect(member.select(selectAppliance, 'dryer')).toBeDefined();
  });

  test('deleting an appliance offline keeps a session that was completed meanwhile', async () => {
    const { owner, member, householdId, session } = await setUpRunningSession();
    owner.goOffline();
    owner.dispatch(deleteAppliance('washer'));
    const completed = dispatchAt(member, Date.now(), finishSession(session.id));
    await waitUntilSynced(householdId, member);

    owner.goOnline();
    await waitUntilSynced(householdId, owner);
    await waitForSessionStatus(session.id, 'completed', owner);

    expect(await listSessions(owner, householdId)).toEqual([completed]);
  });
});
