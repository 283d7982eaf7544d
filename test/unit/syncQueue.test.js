import { rebaseQueue } from '../../models/syncQueue';
import {
  deleteAppliance,
  saveAppliance,
} from '../../services/applianceService';
import {
  deleteSession,
  finishSession,
  pauseSession,
} from '../../services/sessionService';
import { startSession } from '../../services/startService';
import { receiveChanges } from '../../services/sync/remoteChanges';
import { undoLastAction } from '../../services/undoService';
import { buildSaveChange } from '../../store/entitiesSlice';
import { selectSession } from '../../store/selectors';
import { parseStoredState, STATE_KEY } from '../../store/storedState';
import { selectNextEntry, selectQueue } from '../../store/syncSelectors';
import { createFakePlatform } from '../fakes/fakePlatform';
import {
  buildAppliance,
  buildCompletedSession,
  buildHousehold,
  buildSession,
  HOUR_MS,
  START_MS,
} from '../support/builders';
import { launchRuntime } from '../support/launchRuntime';

const SHARED_HOUSEHOLD = buildHousehold({
  isShared: true,
  ownerId: 'ana',
  memberIds: ['ana', 'ben'],
});

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(START_MS));

/** Launches as the owner without a backend, so that the queue only grows. */
const launchAsOwner = async ({
  household = SHARED_HOUSEHOLD,
  sessions,
} = {}) => {
  const platform = createFakePlatform();
  const runtime = await launchRuntime({
    platform,
    data: {
      households: [household],
      appliances: [buildAppliance()],
      sessions,
      settings: { userId: 'ana' },
    },
  });
  const { dispatch, getState } = runtime.store;
  const getQueue = () => selectQueue(getState());
  return { runtime, platform, dispatch, getState, getQueue };
};

const startWasher = fields =>
  startSession({ applianceId: 'washer', durationMin: 20, ...fields });

test('a change to a local household is not queued', async () => {
  const { dispatch, getQueue } = await launchAsOwner({
    household: buildHousehold(),
  });

  dispatch(startWasher());

  expect(getQueue()).toEqual([]);
});

test('no stored state has a change without its queue entry', async () => {
  const { runtime, platform, dispatch } = await launchAsOwner();
  const setItem = jest.spyOn(platform.storage, 'setItem');

  const { id } = dispatch(startWasher());
  await runtime.flush();

  const counts = setItem.mock.calls
    .filter(([key]) => key === STATE_KEY)
    .map(([, text]) => parseStoredState(text))
    .filter(({ entities }) => entities.sessions[id])
    .map(({ sync }) => sync.queue.length);
  expect(new Set(counts)).toEqual(new Set([1]));
});

test("edits of one document collapse and keep the server's copy", async () => {
  const { dispatch, getQueue } = await launchAsOwner();

  dispatch(saveAppliance(buildAppliance({ name: 'First' })));
  dispatch(saveAppliance(buildAppliance({ name: 'Second' })));

  expect(getQueue()).toMatchObject([
    { value: { name: 'Second' }, serverValue: { name: 'Washer' } },
  ]);
});

test("undoing the confirmation of another member's session shows their latest version", async () => {
  const session = buildSession({ startedBy: 'ben' });
  const { dispatch, getState, getQueue } = await launchAsOwner({
    sessions: [session],
  });
  const annotated = { ...session, note: 'Towels' };
  dispatch(finishSession(session.id));
  dispatch(receiveChanges([buildSaveChange('sessions', annotated)]));

  dispatch(undoLastAction());

  expect(selectSession(getState(), session.id)).toEqual(annotated);
  expect(getQueue()).toEqual([]);
});

test('undoing the deletion of an archived row queues nothing', async () => {
  const session = buildCompletedSession({ startedBy: 'ana' });
  const { dispatch, getQueue } = await launchAsOwner({ sessions: [session] });
  dispatch(deleteSession(session));

  dispatch(undoLastAction());

  expect(getQueue()).toEqual([]);
});

test('deleting an appliance leaves its active session to the server', async () => {
  const { dispatch, getQueue } = await launchAsOwner({
    sessions: [buildSession({ startedBy: 'ana' })],
  });
  dispatch(pauseSession('session'));

  dispatch(deleteAppliance('washer'));

  expect(getQueue()).toMatchObject([{ id: 'washer', value: null }]);
});

test('a start waits behind the undoable confirmation on its appliance', async () => {
  const previous = buildSession({
    startedBy: 'ana',
    startedAt: START_MS - 2 * HOUR_MS,
  });
  const { dispatch, getState } = await launchAsOwner({ sessions: [previous] });

  dispatch(startWasher({ confirmedSession: previous, isUndoable: true }));

  expect(selectNextEntry(getState(), START_MS)).toBeUndefined();
  expect(selectNextEntry(getState(), START_MS + HOUR_MS).id).toBe(previous.id);
});

test('a session with a queued change is not archived', async () => {
  const { runtime, platform, dispatch, getState } = await launchAsOwner();
  const { id } = dispatch(startWasher());
  dispatch(finishSession(id));
  dispatch(startWasher({ isUndoable: true }));

  await platform.device.setForeground(false);
  await runtime.flush();

  expect(selectSession(getState(), id).status).toBe('completed');
});

test('a queued edit shows the link that the server added', () => {
  const serverValue = buildSession();
  const value = { ...serverValue, note: 'Towels' };
  const entry = { collection: 'sessions', id: value.id, value, serverValue };

  const { changes } = rebaseQueue(
    [entry],
    [buildSaveChange('sessions', { ...serverValue, shareId: 'link' })],
  );

  expect(changes).toMatchObject([
    { value: { note: 'Towels', shareId: 'link' } },
  ]);
});
