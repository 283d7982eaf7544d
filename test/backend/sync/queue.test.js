import { saveAppliance } from '../../../services/applianceService';
import { handleCommandTask } from '../../../services/commandService';
import {
  cancelSession,
  deleteSession,
  finishSession,
  pauseSession,
  resumeSession,
  setSessionNote,
} from '../../../services/sessionService';
import { undoLastAction } from '../../../services/undoService';
import { selectAppliance } from '../../../store/selectors';
import {
  selectPendingCount,
  selectSyncStatus,
} from '../../../store/syncSelectors';
import { rejectionDismissed } from '../../../store/syncSlice';
import { buildCompletedSession } from '../../support/builders';
import { waitUntil as pollUntil } from '../support/emulators';
import {
  listSessions,
  readServer,
  readServerSession,
  setUpHousehold,
  setUpOwner,
  startWasher,
  waitForSessionStatus,
  waitForStatus,
  waitUntil,
  waitUntilSynced,
} from './support/clients';

const renameWasher = (client, name) =>
  client.dispatch(
    saveAppliance({ ...client.select(selectAppliance, 'washer'), name }),
  );

describe('offline changes', () => {
  test('collapse per document, survive a relaunch and arrive on reconnect', async () => {
    const { owner, householdId } = await setUpOwner();
    owner.goOffline();
    const { id } = startWasher(owner);
    owner.dispatch(setSessionNote(id, 'Towels'));
    owner.dispatch(pauseSession(id));

    await owner.relaunch();
    expect(owner.select(selectSyncStatus, householdId)).toBe('offline');
    expect(owner.select(selectPendingCount, householdId)).toBe(1);
    owner.goOnline();
    await waitUntilSynced(householdId, owner);

    expect(await readServerSession(householdId, id)).toMatchObject({
      status: 'paused',
      note: 'Towels',
    });
  });

  test('an edit made while a write is in flight is sent after it', async () => {
    const { owner, householdId } = await setUpOwner();
    owner.network.setMode('repliesStalled');
    renameWasher(owner, 'First');
    await waitUntil(
      async () =>
        (await readServer(householdId, 'appliances/washer')).name === 'First',
    );

    renameWasher(owner, 'Washer');
    owner.network.setMode('open');
    await waitUntilSynced(householdId, owner);

    expect((await readServer(householdId, 'appliances/washer')).name).toBe(
      'Washer',
    );
    expect(owner.select(selectAppliance, 'washer').name).toBe('Washer');
  });

  test('a write whose acknowledgement was lost in a kill replays harmlessly', async () => {
    const { owner, householdId } = await setUpOwner();
    owner.network.setMode('repliesStalled');
    const session = startWasher(owner);
    await waitUntil(() => readServerSession(householdId, session.id));

    await owner.kill();
    owner.network.setMode('open');
    await owner.launch();
    await waitUntilSynced(householdId, owner);

    expect(await listSessions(owner, householdId)).toEqual([session]);
  });

  test('an absent value is written as null', async () => {
    const { owner, householdId } = await setUpOwner();

    const { id } = startWasher(owner, { durationMin: null });
    await waitUntilSynced(householdId, owner);

    expect(await readServerSession(householdId, id)).toMatchObject({
      plannedSec: null,
      programId: null,
      note: null,
      endedAt: null,
    });
  });

  test('a refused change is dropped and marks the household until dismissed', async () => {
    const { member, householdId } = await setUpHousehold();

    renameWasher(member, 'Not allowed');
    await waitForStatus(member, householdId, 'notSynced');
    expect(member.select(selectAppliance, 'washer').name).toBe('Washer');

    member.dispatch(rejectionDismissed(householdId));
    await waitUntilSynced(householdId, member);
    expect((await readServer(householdId, 'appliances/washer')).name).toBe(
      'Washer',
    );
  });
});

describe('undo', () => {
  test.each([
    ['confirmation', finishSession],
    ['cancellation', cancelSession],
  ])('a %s is not sent while it can be undone', async (name, endSession) => {
    const { owner, householdId } = await setUpOwner();
    const session = startWasher(owner);
    await waitUntilSynced(householdId, owner);
    // Freezing the clock keeps the undo period open on a slow machine.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    owner.dispatch(endSession(session.id));
    await owner.runtime.flush();
    owner.dispatch(undoLastAction());
    clock.mockRestore();
    owner.dispatch(pauseSession(session.id));
    owner.dispatch(resumeSession(session.id));
    await waitUntilSynced(householdId, owner);

    expect(await readServerSession(householdId, session.id)).toMatchObject({
      status: 'running',
    });
  });

  test('a confirmation is sent when its undo period ends', async () => {
    const { owner, householdId } = await setUpOwner();
    const { id } = startWasher(owner);

    owner.dispatch(finishSession(id));
    // A reconnect would wake the sender, which has to wake by itself here.
    await pollUntil(() => owner.select(selectPendingCount, householdId) === 0);

    expect((await readServerSession(householdId, id)).status).toBe('completed');
  });

  test('going to the background sends a deletion and withdraws its undo', async () => {
    const { owner, householdId } = await setUpOwner([buildCompletedSession()]);
    const [session] = await listSessions(owner, householdId);
    owner.dispatch(deleteSession(session));

    await owner.platform.device.setForeground(false);
    await owner.runtime.flush();
    owner.dispatch(undoLastAction());
    await waitUntilSynced(householdId, owner);

    const document = await readServerSession(householdId, session.id);
    expect(Object.keys(document).sort()).toEqual([
      'createdAt',
      'startedBy',
      'status',
      'updatedAt',
    ]);
    expect(await listSessions(owner, householdId)).toEqual([]);
  });

  test('the Headless JS task of a hidden app ends after its confirmation is sent', async () => {
    const { owner, householdId } = await setUpOwner();
    const { id } = startWasher(owner);
    await waitUntilSynced(householdId, owner);
    owner.dispatch(finishSession(id));

    await owner.platform.device.setForeground(false);
    await handleCommandTask(owner.runtime);
    owner.runtime.stop();

    expect((await readServerSession(householdId, id)).status).toBe('completed');
  });

  test('a start is sent at once, and undoing it deletes it for everyone', async () => {
    const { owner, member } = await setUpHousehold();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const { id } = startWasher(member, { isUndoable: true });
    await waitForSessionStatus(id, 'running', owner);

    member.dispatch(undoLastAction());
    clock.mockRestore();

    await waitForSessionStatus(id, 'deleted', owner, member);
    expect(owner.getSession(id).applianceId).toBeUndefined();
  });
});
