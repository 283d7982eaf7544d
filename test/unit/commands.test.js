import {
  handleCommandTask,
  SYNC_TIMEOUT_MS,
} from '../../services/commandService';
import { createRuntime } from '../../services/runtime';
import {
  adjustSessionDuration,
  cancelSession,
} from '../../services/sessionService';
import { receiveSessionUpdates } from '../../services/sync/remoteChanges';
import { undoLastAction } from '../../services/undoService';
import { householdConnectionChanged } from '../../store/connectionSlice';
import { deviceChanged } from '../../store/deviceSlice';
import { selectActiveSession, selectSession } from '../../store/selectors';
import { STATE_KEY } from '../../store/storedState';
import { createFakePlatform } from '../fakes/fakePlatform';
import contract from '../native/fixtures/contract.json';
import {
  buildAppliance,
  buildHousehold,
  buildProgram,
  buildSession,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  START_MS,
} from '../support/builders';
import { launchRuntime, relaunchRuntime } from '../support/launchRuntime';
import { seedStorage } from '../support/seedStorage';

const FINISH_MS = START_MS + HOUR_MS;
const DEFAULT_DATA = {
  appliances: [buildAppliance()],
  programs: [buildProgram()],
};

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.restoreAllMocks());

const buildStart = ({ issuedAtMs = Date.now(), ...fields } = {}) => ({
  ...contract.commands.start,
  issuedAtMs,
  expiresAtMs: issuedAtMs + 7 * SECOND_MS,
  ...fields,
});

const buildConfirmation = fields => ({
  ...contract.commands.confirmation,
  targetId: 'session',
  issuedAtMs: FINISH_MS,
  ...fields,
});

const launchWith = data =>
  launchRuntime({ data: { ...DEFAULT_DATA, ...data } });

/** Enqueues commands and returns the last acknowledgement. */
const submitCommands = async (runtime, ...commands) => {
  const { systemIntegration } = runtime.platform;
  systemIntegration.storeCommands(...commands);
  await systemIntegration.emitCommandEnqueued();
  return systemIntegration.acknowledgements.at(-1);
};

const getActiveSession = ({ store }, applianceId = 'washer') =>
  selectActiveSession(store.getState(), applianceId);

const getSession = ({ store }) => selectSession(store.getState(), 'session');

const silenceWarnings = () =>
  jest.spyOn(console, 'warn').mockImplementation(() => {});

describe('startProgram', () => {
  test('starts the program as of issuedAtMs', async () => {
    const runtime = await launchWith();
    jest.setSystemTime(START_MS + 3 * SECOND_MS);

    await submitCommands(runtime, contract.commands.start);

    expect(getActiveSession(runtime)).toMatchObject({
      programId: 'cotton',
      startedAt: START_MS,
    });
  });

  test.each([
    [60, 'Started Cotton on Washer. It takes 1 hour.'],
    [null, 'Started Cotton on Washer. Measuring how long it takes.'],
  ])('answers for durationMin %s', async (durationMin, message) => {
    const runtime = await launchWith({
      programs: [buildProgram({ durationMin })],
    });

    const result = await submitCommands(runtime, buildStart());

    expect(result).toMatchObject({ isApplied: true, message });
  });

  test.each([
    [START_MS, 'Washer already has a timer. Finish or cancel it first.'],
    [FINISH_MS, 'Washer has finished its last timer. Confirm that one first.'],
  ])('refuses a busy appliance at %d', async (nowMs, message) => {
    const runtime = await launchWith({ sessions: [buildSession()] });
    jest.setSystemTime(nowMs);

    const result = await submitCommands(runtime, buildStart());

    expect(result).toMatchObject({ isApplied: false, message });
    expect(getActiveSession(runtime)).toEqual(buildSession());
  });

  test('refuses a deleted program', async () => {
    const runtime = await launchWith({ programs: [] });

    const result = await submitCommands(runtime, buildStart());

    expect(result).toMatchObject({
      isApplied: false,
      message: 'That program has been deleted.',
    });
  });

  test('names the household when two appliances have the same name', async () => {
    const cottageFields = { householdId: 'cottage', applianceId: 'spare' };
    const runtime = await launchWith({
      households: [
        buildHousehold(),
        buildHousehold({ id: 'cottage', name: 'Cottage' }),
      ],
      appliances: [
        buildAppliance(),
        buildAppliance({ id: 'spare', householdId: 'cottage' }),
      ],
      programs: [buildProgram(cottageFields)],
    });

    const { message } = await submitCommands(runtime, buildStart());

    expect(message).toContain('Cotton on Washer (Cottage)');
    expect(getActiveSession(runtime, 'spare')).toBeDefined();
  });

  test('refuses an expired command', async () => {
    const runtime = await launchWith();
    const command = buildStart();
    jest.setSystemTime(command.expiresAtMs + 1);

    const { isApplied } = await submitCommands(runtime, command);

    expect(isApplied).toBe(false);
    expect(getActiveSession(runtime)).toBeUndefined();
  });

  test('repeats its answer, without a second session, for a duplicate', async () => {
    const runtime = await launchWith();
    const firstResult = await submitCommands(runtime, buildStart());
    runtime.store.dispatch(cancelSession(getActiveSession(runtime).id));

    const secondResult = await submitCommands(runtime, buildStart());

    expect(secondResult).toEqual(firstResult);
    expect(getActiveSession(runtime)).toBeUndefined();
  });
});

describe('startProgram in a shared household that is still syncing', () => {
  const household = buildHousehold({
    isShared: true,
    ownerId: 'ana',
    memberIds: ['ana', 'ben'],
    memberNames: { ana: 'Ana', ben: 'Ben' },
  });
  const launchShared = () =>
    launchWith({ households: [household], settings: { userId: 'ana' } });

  test("refuses once another member's session arrives", async () => {
    const runtime = await launchShared();
    const session = buildSession({ startedBy: 'ben' });
    const acknowledgement = submitCommands(runtime, buildStart());
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    runtime.store.dispatch(receiveSessionUpdates([{ session }]));
    runtime.store.dispatch(
      householdConnectionChanged({
        householdId: household.id,
        isCurrent: true,
      }),
    );

    expect(await acknowledgement).toMatchObject({ isApplied: false });
    expect(getActiveSession(runtime)).toEqual(session);
  });

  test('starts as of issuedAtMs when the sync times out', async () => {
    const runtime = await launchShared();

    const acknowledgement = submitCommands(runtime, buildStart());
    await jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS);

    expect(await acknowledgement).toMatchObject({ isApplied: true });
    expect(getActiveSession(runtime)).toMatchObject({
      startedAt: START_MS,
      startedBy: 'ana',
    });
  });

  test('does not wait until the command has expired', async () => {
    const runtime = await launchShared();
    const command = buildStart();
    jest.setSystemTime(command.expiresAtMs - 2 * SECOND_MS);

    const acknowledgement = submitCommands(runtime, command);
    await jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS);

    expect(await acknowledgement).toMatchObject({ isApplied: true });
  });

  test('starts without waiting when the device is offline', async () => {
    const runtime = await launchShared();
    runtime.store.dispatch(deviceChanged({ isConnected: false }));

    const result = await submitCommands(runtime, buildStart());

    expect(result).toMatchObject({ isApplied: true });
  });
});

describe('confirmSession', () => {
  const launchFinished = async (nowMs = FINISH_MS) => {
    const runtime = await launchWith({ sessions: [buildSession()] });
    jest.setSystemTime(nowMs);
    return runtime;
  };

  test('completes the session as of issuedAtMs when it arrives late', async () => {
    const runtime = await launchFinished(FINISH_MS + 5 * HOUR_MS);

    await submitCommands(runtime, buildConfirmation());

    expect(getSession(runtime)).toMatchObject({
      status: 'completed',
      confirmedAt: FINISH_MS,
    });
  });

  test("uses the phone's time when the watch's clock is ahead", async () => {
    const runtime = await launchFinished();

    await submitCommands(
      runtime,
      buildConfirmation({ issuedAtMs: FINISH_MS + MINUTE_MS }),
    );

    expect(getSession(runtime).confirmedAt).toBe(FINISH_MS);
  });

  test('refuses a session that was extended meanwhile', async () => {
    const runtime = await launchFinished(FINISH_MS + MINUTE_MS);
    runtime.store.dispatch(adjustSessionDuration('session', { deltaSec: 300 }));
    jest.setSystemTime(FINISH_MS + HOUR_MS);

    const { isApplied } = await submitCommands(runtime, buildConfirmation());

    expect(isApplied).toBe(false);
    expect(getActiveSession(runtime)).toBeDefined();
  });

  test('refuses a deleted session', async () => {
    const runtime = await launchWith();

    const result = await submitCommands(runtime, buildConfirmation());

    expect(result).toMatchObject({
      isApplied: false,
      message: 'That timer is no longer active.',
    });
  });

  test('does not confirm again after an undo and a relaunch', async () => {
    const firstRuntime = await launchFinished();
    await submitCommands(firstRuntime, buildConfirmation());
    firstRuntime.store.dispatch(undoLastAction());
    await firstRuntime.flush();
    const runtime = await relaunchRuntime(firstRuntime);

    await submitCommands(runtime, buildConfirmation());

    expect(getActiveSession(runtime)).toEqual(buildSession());
  });

  test('applies before a later start that was enqueued first', async () => {
    const runtime = await launchFinished(FINISH_MS + MINUTE_MS);

    await submitCommands(runtime, buildStart(), buildConfirmation());

    expect(getActiveSession(runtime).programId).toBe('cotton');
  });
});

test('acknowledges a command of an unknown type and continues', async () => {
  const runtime = await launchWith();
  const unknown = buildStart({ id: 'A', type: 'pauseSession' });

  await submitCommands(runtime, unknown, buildStart({ id: 'B' }));

  expect(runtime.platform.systemIntegration.acknowledgements).toMatchObject([
    { commandId: 'A', isApplied: false },
    { commandId: 'B', isApplied: true },
  ]);
});

test('publishes the started session before it acknowledges', async () => {
  const runtime = await launchWith();
  const { getSnapshot, hooks } = runtime.platform.systemIntegration;
  let sessionCount;
  hooks.beforeAcknowledge = () => {
    sessionCount = getSnapshot().sessions.length;
  };

  await submitCommands(runtime, buildStart());

  expect(sessionCount).toBe(1);
});

test('never stores an effect without its command id', async () => {
  const runtime = await launchWith();
  const setItem = jest.spyOn(runtime.platform.storage, 'setItem');
  const command = buildStart();

  await submitCommands(runtime, command);

  const [, firstText] = setItem.mock.calls.find(([key]) => key === STATE_KEY);
  expect(firstText).toContain(getActiveSession(runtime).id);
  expect(firstText).toContain(command.id);
});

test('leaves the command pending while the save fails', async () => {
  silenceWarnings();
  const runtime = await launchWith();
  const { storage, systemIntegration } = runtime.platform;
  storage.hooks.beforeWrite = () => Promise.reject(new Error('disk full'));

  await submitCommands(runtime, buildStart());

  expect(await systemIntegration.getPendingCommands()).toHaveLength(1);
});

test('reports success after a kill between the save and the acknowledgement', async () => {
  silenceWarnings();
  const runtime = await launchWith();
  const { acknowledgements, hooks } = runtime.platform.systemIntegration;
  hooks.beforeAcknowledge = () => Promise.reject(new Error('killed'));
  await submitCommands(runtime, buildStart());
  hooks.beforeAcknowledge = null;

  await relaunchRuntime(runtime);

  expect(acknowledgements).toMatchObject([{ isApplied: true }]);
});

test('drops the results of expired commands', async () => {
  const runtime = await launchWith();
  await submitCommands(runtime, buildStart({ id: 'A' }));
  jest.setSystemTime(START_MS + MINUTE_MS);

  await submitCommands(runtime, buildStart({ id: 'B' }));

  expect(runtime.store.getState().system.commandResults).toMatchObject([
    { commandId: 'B' },
  ]);
});

test('the Headless JS task launches, starts once and schedules the reminders', async () => {
  const platform = createFakePlatform({ isForeground: false });
  await seedStorage(platform.storage, DEFAULT_DATA);
  platform.systemIntegration.storeCommands(buildStart());
  const runtime = createRuntime(platform);

  await handleCommandTask(runtime);
  runtime.stop();

  const reminders = platform.fakeNotifier.getScheduledReminders();
  expect(reminders.map(({ kind }) => kind)).toEqual([
    'half',
    'fiveMin',
    'finish',
  ]);
});
