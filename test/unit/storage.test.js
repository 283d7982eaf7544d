import times from 'lodash/times';
import {
  createBackup,
  readBackup,
  restoreHouseholds,
} from '../../services/backupService';
import { loadAllSessions, loadHistory } from '../../services/historyService';
import { deleteHousehold } from '../../services/householdService';
import { exportHousehold } from '../../services/householdTransfer';
import { deleteSession, finishSession } from '../../services/sessionService';
import { startSession } from '../../services/startService';
import { MAX_RECENT_SESSIONS } from '../../services/workers/archiveWorker';
import { snackbarDismissed } from '../../store/noticesSlice';
import { selectHousehold } from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createFakeStorage } from '../fakes/fakeStorage';
import {
  buildAppliance,
  buildCompletedSession,
  buildSession,
  DAY_MS,
  SECOND_MS,
  START_MS,
} from '../support/builders';
import { launchRuntime, relaunchRuntime } from '../support/launchRuntime';

const OLD_SESSIONS = times(3, index =>
  buildCompletedSession({
    id: `old${index}`,
    startedAt: START_MS - (index * 31 + 1) * DAY_MS,
  }),
);

const launchWithHistory = (sessions = OLD_SESSIONS) =>
  launchRuntime({ data: { appliances: [buildAppliance()], sessions } });

const loadSessionIds = async ({ store }) =>
  (await store.dispatch(loadAllSessions('home'))).map(({ id }) => id).sort();

const moveToBackground = async runtime => {
  runtime.store.dispatch(snackbarDismissed());
  await runtime.platform.device.setForeground(false);
  await runtime.flush();
};

/** Runs `action` and returns one relaunched runtime for a kill before each of its writes, and after the last. */
const relaunchAtEveryWrite = async (runtime, action) => {
  const { storage } = runtime.platform;
  const snapshots = [];
  storage.hooks.beforeWrite = () => snapshots.push(storage.getEntries());
  await action();
  await runtime.flush();
  return Promise.all(
    [...snapshots, storage.getEntries()].map(entries =>
      launchRuntime({
        platform: createFakePlatform({ storage: createFakeStorage(entries) }),
      }),
    ),
  );
};

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('a kill between any two writes', () => {
  test('loses no session while one is finished and archived', async () => {
    const runtime = await launchWithHistory([...OLD_SESSIONS, buildSession()]);

    const relaunches = await relaunchAtEveryWrite(runtime, () => {
      runtime.store.dispatch(finishSession('session'));
      return moveToBackground(runtime);
    });

    expect(relaunches.length).toBeGreaterThan(4);
    for (const relaunched of relaunches) {
      expect(await loadSessionIds(relaunched)).toEqual([
        'old0',
        'old1',
        'old2',
        'session',
      ]);
    }
  });

  test('does not bring back a deleted row once the deletion is saved', async () => {
    const runtime = await launchWithHistory();
    runtime.store.dispatch(deleteSession(OLD_SESSIONS[1]));
    await runtime.flush();

    const relaunches = await relaunchAtEveryWrite(runtime, () =>
      moveToBackground(runtime),
    );

    for (const relaunched of relaunches) {
      expect(await loadSessionIds(relaunched)).toEqual(['old0', 'old2']);
    }
  });

  const expectWholeOrAbsent = async relaunches => {
    for (const relaunched of relaunches) {
      if (selectHousehold(relaunched.store.getState(), 'home')) {
        expect(await loadSessionIds(relaunched)).toEqual([
          'old0',
          'old1',
          'old2',
        ]);
      }
    }
    const outcomes = relaunches.map(({ store }) =>
      Boolean(selectHousehold(store.getState(), 'home')),
    );
    expect(new Set(outcomes)).toEqual(new Set([true, false]));
  };

  test('leaves a household that is being deleted whole or gone', async () => {
    const runtime = await launchWithHistory();

    const relaunches = await relaunchAtEveryWrite(runtime, () =>
      runtime.store.dispatch(deleteHousehold('home')),
    );

    await expectWholeOrAbsent(relaunches);
  });

  test('leaves a household that is being restored whole or absent', async () => {
    const source = await launchWithHistory();
    await source.store.dispatch(createBackup());
    const [{ text }] = source.platform.device.savedFiles;
    const runtime = await launchRuntime();
    runtime.platform.device.pickedFile = {
      sizeBytes: text.length,
      readText: async () => text,
    };
    const { households } = await runtime.store.dispatch(readBackup());

    const relaunches = await relaunchAtEveryWrite(runtime, () =>
      runtime.store.dispatch(restoreHouseholds(households)),
    );

    await expectWholeOrAbsent(relaunches);
  });
});

describe('a state that the next launch would reject', () => {
  let runtime;
  beforeEach(async () => {
    runtime = await launchWithHistory([buildSession()]);
    runtime.store.dispatch(settingsChanged({ householdId: undefined }));
    await jest.advanceTimersByTimeAsync(5000);
  });

  test('does not replace the stored state', async () => {
    const relaunched = await relaunchRuntime(runtime);

    expect(relaunched.store.getState().device.launchStatus).toBe('ready');
    expect(await loadSessionIds(relaunched)).toEqual(['session']);
  });

  test('is reported as a failing save', () => {
    expect(runtime.store.getState().device.isSaveFailing).toBe(true);
  });
});

test('a launch reads no archived month', async () => {
  const runtime = await launchWithHistory();
  runtime.platform.storage.readKeys.length = 0;

  await relaunchRuntime(runtime);

  expect(runtime.platform.storage.readKeys).toEqual(['persist:root']);
});

test('deleting a household removes its archive from storage', async () => {
  const runtime = await launchWithHistory();

  runtime.store.dispatch(deleteHousehold('home'));
  await runtime.flush();

  expect(await runtime.platform.storage.getAllKeys()).toEqual(['persist:root']);
});

test('a pending removal of an archive spares the household that is restored meanwhile', async () => {
  const runtime = await launchWithHistory();
  const { dispatch } = runtime.store;
  const data = await dispatch(exportHousehold('home'));
  runtime.platform.storage.hooks.beforeWrite = key =>
    key === 'persist:root' &&
    new Promise(resolve => setTimeout(resolve, SECOND_MS));

  dispatch(deleteHousehold('home'));
  const restore = dispatch(restoreHouseholds([data]));
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  await restore;

  expect(await loadSessionIds(runtime)).toEqual(['old0', 'old1', 'old2']);
});

test('the root state keeps a bounded number of ended sessions', async () => {
  const runtime = await launchWithHistory([]);
  const { dispatch, getState } = runtime.store;

  for (let index = 0; index < 2 * MAX_RECENT_SESSIONS; index += 1) {
    dispatch(
      finishSession(dispatch(startSession({ applianceId: 'washer' })).id),
    );
    await runtime.flush();
  }

  expect(Object.keys(getState().entities.sessions).length).toBeLessThanOrEqual(
    MAX_RECENT_SESSIONS + 1,
  );
  expect(await loadSessionIds(runtime)).toHaveLength(2 * MAX_RECENT_SESSIONS);
});

describe('with a corrupt archived month', () => {
  const MONTH_KEY = 'archive:home:2027-01';
  let runtime;
  beforeEach(async () => {
    runtime = await launchWithHistory([...OLD_SESSIONS, buildSession()]);
    await runtime.platform.storage.setItem(MONTH_KEY, '[{"id":');
  });

  test('History shows the other months and says that it is incomplete', async () => {
    const history = await runtime.store.dispatch(
      loadHistory({ householdId: 'home' }),
    );

    expect(history).toMatchObject({
      sessions: OLD_SESSIONS.slice(1),
      isIncomplete: true,
    });
  });

  test('a new session of that month neither overwrites it nor is lost', async () => {
    runtime.store.dispatch(finishSession('session'));

    await moveToBackground(runtime);

    expect(await runtime.platform.storage.getItem(MONTH_KEY)).toBe('[{"id":');
    expect(runtime.store.getState().entities.sessions.session.status).toBe(
      'completed',
    );
  });
});

test('a corrupt archive index is rebuilt from the months', async () => {
  const runtime = await launchWithHistory();

  await runtime.platform.storage.setItem('archiveIndex:home', '{');

  expect(await loadSessionIds(runtime)).toEqual(['old0', 'old1', 'old2']);
});

test('a page of history is ordered by the finish, across archived months', async () => {
  const longPaused = {
    ...OLD_SESSIONS[2],
    endedAt: START_MS,
    pausedTotalSec: 5e6,
  };
  const runtime = await launchWithHistory([
    ...OLD_SESSIONS.slice(0, 2),
    longPaused,
  ]);

  const page = await runtime.store.dispatch(
    loadHistory({ householdId: 'home', limit: 2 }),
  );

  expect(page).toMatchObject({
    sessions: [longPaused, OLD_SESSIONS[0]],
    hasMore: true,
  });
});
