import { applyPause, applyStop } from '../../models/session';
import { deleteAppliance } from '../../services/applianceService';
import {
  adjustSessionDuration,
  cancelSession,
  confirmSession,
  pauseSession,
} from '../../services/sessionService';
import { startSession } from '../../services/startService';
import { reminderModeChanged } from '../../store/settingsSlice';
import contract from '../native/fixtures/contract.json';
import {
  buildAppliance,
  buildHousehold,
  buildProgram,
  buildSession,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  START_MS,
} from '../support/builders';
import { launchRuntime } from '../support/launchRuntime';

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.restoreAllMocks());

const launchWith = data =>
  launchRuntime({ data: { appliances: [buildAppliance()], ...data } });

const getSnapshot = runtime => runtime.platform.systemIntegration.getSnapshot();

const getSnapshotAfter = async (runtime, action) => {
  runtime.store.dispatch(action);
  await runtime.flush();
  return getSnapshot(runtime);
};

const cottage = buildHousehold({
  id: 'cottage',
  name: 'Cottage',
  createdAt: START_MS + 1,
});

const buildContractData = () => {
  const appliances = [
    ['washer', 'washer', 'Washer 1'],
    ['oven', 'oven', 'Oven'],
    ['dryer', 'dryer', 'Dryer'],
    ['dishwasher', 'dishwasher', 'Dishwasher'],
    ['cooker', 'cooker', 'Cooker'],
    ['kiln', 'custom', 'Kiln {{duration}} 窯'],
  ].map(([id, type, name], sortOrder) =>
    buildAppliance({ id, type, name, sortOrder }),
  );
  const [washer, oven, dryer, dishwasher, cooker, kiln] = appliances;
  const cotton = buildProgram({ name: 'Cotton 40°', durationMin: 90 });
  const startedAt = START_MS - 30 * MINUTE_MS;
  const buildSessionOn = (appliance, fields) =>
    buildSession({ id: `${appliance.id}-session`, appliance, ...fields });
  const buildMeasureOn = appliance =>
    buildSessionOn(appliance, { durationMin: null, startedAt });

  return {
    households: [buildHousehold(), cottage],
    appliances: [
      ...appliances,
      buildAppliance({ id: 'spare', householdId: 'cottage', name: 'Washer 1' }),
    ],
    programs: [
      cotton,
      buildProgram({
        id: 'spare-cotton',
        householdId: 'cottage',
        applianceId: 'spare',
      }),
    ],
    sessions: [
      buildSessionOn(washer, { program: cotton, note: 'Towels' }),
      buildSessionOn(oven, { durationMin: 12 }),
      applyPause(
        buildSessionOn(dryer, { durationMin: 120, startedAt }),
        START_MS,
      ),
      applyStop(buildMeasureOn(dishwasher), START_MS),
      applyPause(buildMeasureOn(cooker), START_MS),
      buildMeasureOn(kiln),
    ],
  };
};

test('publishes the contract fixture for sessions in every mode', async () => {
  const runtime = await launchWith(buildContractData());

  expect(getSnapshot(runtime)).toEqual(contract.snapshot);
});

test('publishes no null', async () => {
  const runtime = await launchWith(buildContractData());

  expect(JSON.stringify(getSnapshot(runtime))).not.toMatch(/:null/);
});

test('publishes no sessions on a fresh install', async () => {
  const runtime = await launchRuntime();

  expect(getSnapshot(runtime)).toMatchObject({
    sessions: [],
    labels: { nothingRunning: 'Nothing running' },
  });
});

test('publishes the start and end of a started countdown', async () => {
  const runtime = await launchWith();

  const { sessions } = await getSnapshotAfter(
    runtime,
    startSession({ applianceId: 'washer', durationMin: 20 }),
  );

  expect(sessions).toMatchObject([
    {
      mode: 'countdown',
      startAtMs: START_MS,
      endAtMs: START_MS + 20 * MINUTE_MS,
    },
  ]);
});

test('ends a stopwatch after 24 hours', async () => {
  const runtime = await launchWith({
    sessions: [buildSession({ durationMin: null })],
  });

  expect(getSnapshot(runtime).sessions).toMatchObject([
    { mode: 'stopwatch', endAtMs: START_MS + DAY_MS },
  ]);
});

test('freezes the remaining time and the progress on pause', async () => {
  const runtime = await launchWith({ sessions: [buildSession()] });
  jest.setSystemTime(START_MS + 15 * MINUTE_MS);

  const { sessions } = await getSnapshotAfter(runtime, pauseSession('session'));

  expect(sessions).toMatchObject([
    { mode: 'paused', frozenSec: 45 * 60, progress: 0.25 },
  ]);
});

test('moves the end when time is added', async () => {
  const runtime = await launchWith({ sessions: [buildSession()] });

  const { sessions } = await getSnapshotAfter(
    runtime,
    adjustSessionDuration('session', { deltaSec: 300 }),
  );

  expect(sessions[0].endAtMs).toBe(START_MS + 65 * MINUTE_MS);
});

test('keeps the past end of an overdue countdown', async () => {
  jest.setSystemTime(START_MS + 3 * HOUR_MS);

  const runtime = await launchWith({ sessions: [buildSession()] });

  expect(getSnapshot(runtime).sessions[0].endAtMs).toBe(START_MS + HOUR_MS);
});

test.each([
  ['it is confirmed', confirmSession('session')],
  ['it is cancelled', cancelSession('session')],
  ['its appliance is deleted', deleteAppliance('washer')],
])('removes a session when %s', async (description, action) => {
  const runtime = await launchWith({ sessions: [buildSession()] });
  jest.setSystemTime(START_MS + HOUR_MS);

  const { sessions } = await getSnapshotAfter(runtime, action);

  expect(sessions).toEqual([]);
});

test('numbers appliances that have the same name in one household', async () => {
  const runtime = await launchWith({
    appliances: [
      buildAppliance(),
      buildAppliance({ id: 'second', name: 'washer', sortOrder: 1 }),
    ],
  });

  const titles = getSnapshot(runtime).appliances.map(({ title }) => title);

  expect(titles).toEqual(['Washer (1)', 'washer (2)']);
});

test('lists the last started program first', async () => {
  const wool = buildProgram({ id: 'wool', createdAt: START_MS + 1 });
  const runtime = await launchWith({ programs: [buildProgram(), wool] });

  const { programs } = await getSnapshotAfter(
    runtime,
    startSession({ applianceId: 'washer', program: wool }),
  );

  expect(programs.map(({ id }) => id)).toEqual(['wool', 'cotton']);
});

describe("another member's session", () => {
  const launchShared = () =>
    launchWith({
      households: [buildHousehold({ isShared: true, ownerId: 'other' })],
      sessions: [buildSession({ startedBy: 'other' })],
    });

  test('has no live activity', async () => {
    const runtime = await launchShared();

    expect(getSnapshot(runtime).sessions[0].hasLiveActivity).toBe(false);
  });

  test('has a live activity after Remind me', async () => {
    const { sessions } = await getSnapshotAfter(
      await launchShared(),
      reminderModeChanged({ sessionId: 'session', mode: 'on' }),
    );

    expect(sessions[0].hasLiveActivity).toBe(true);
  });
});

test('publishes again after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const runtime = await launchWith({ sessions: [buildSession()] });
  runtime.platform.systemIntegration.hooks.beforePublish = jest
    .fn()
    .mockRejectedValueOnce(new Error('publish failed'));

  runtime.store.dispatch(pauseSession('session'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSnapshot(runtime).sessions[0].mode).toBe('paused');
});
