import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  testNotificationSettings,
} from 'react-native-notify-kit';
import { createNotifier } from '../../platform/notifier';
import { createRuntime } from '../../services/runtime';
import { selectSession } from '../../store/selectors';
import { createFakePlatform } from '../fakes/fakePlatform';
import {
  buildAppliance,
  buildSession,
  HOUR_MS,
  MINUTE_MS,
  START_MS,
} from '../support/builders';
import { launchRuntime } from '../support/launchRuntime';
import {
  actAndSettle,
  getTimer,
  press,
  renderApp,
  startCountdown,
} from '../support/renderApp';
import { seedStorage } from '../support/seedStorage';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

// The library's mock keeps no state, so the pending list is kept here.
const pending = new Map();

beforeEach(() => {
  jest.clearAllMocks();
  pending.clear();
  notifee.createTriggerNotification.mockImplementation(
    async (notification, trigger) => {
      pending.set(notification.id, { notification, trigger });
      return notification.id;
    },
  );
  notifee.cancelNotification.mockImplementation(async id => pending.delete(id));
  notifee.getTriggerNotifications.mockImplementation(async () => [
    ...pending.values(),
  ]);
  notifee.getNotificationSettings.mockResolvedValue(testNotificationSettings);
});

const renderOnRealNotifier = (applianceFields, sessions) =>
  renderApp({
    data: { appliances: [buildAppliance(applianceFields)], sessions },
    platform: createFakePlatform({ createNotifier }),
  });

const getTriggerMinutes = () =>
  [...pending.values()].map(
    ({ trigger }) => (trigger.timestamp - START_MS) / MINUTE_MS,
  );

const getPending = kind => pending.get(`session:${kind}`);

test('acceptance 2: a 20-minute countdown sets triggers at 10, 15 and 20 minutes', async () => {
  await renderOnRealNotifier();

  await startCountdown(20);

  expect(getTriggerMinutes().sort()).toEqual([10, 15, 20]);
});

test('acceptance 3: an 8-minute countdown sets no five-minute trigger', async () => {
  await renderOnRealNotifier();

  await startCountdown(8);

  expect(getTriggerMinutes().sort()).toEqual([4, 8]);
});

test('acceptance 7: with reminders off, no trigger is set', async () => {
  await renderOnRealNotifier({ remindersOn: false });

  await startCountdown(20);

  expect(getTriggerMinutes()).toEqual([]);
});

test('with permission denied, no trigger is set', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    ...testNotificationSettings,
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  await renderOnRealNotifier({}, [buildSession()]);

  expect(getTriggerMinutes()).toEqual([]);
});

test('pausing removes the triggers', async () => {
  await renderOnRealNotifier({}, [buildSession()]);

  await press('Pause Washer');

  expect(getTriggerMinutes()).toEqual([]);
});

test('uses an alarm clock, which Doze does not delay', async () => {
  await renderOnRealNotifier({}, [buildSession()]);

  expect(getPending('finish').trigger.alarmManager).toEqual({
    type: AlarmType.SET_ALARM_CLOCK,
  });
});

test('a name stays text, although Android renders a title as HTML', async () => {
  await renderOnRealNotifier({ name: '<b>A</b> & B' }, [buildSession()]);

  expect(getPending('finish').notification.title).toBe(
    Platform.select({
      ios: '<b>A</b> & B',
      android: '&lt;b&gt;A&lt;/b&gt; &amp; B',
    }),
  );
});

test("a session's notifications are grouped", async () => {
  await renderOnRealNotifier({}, [buildSession()]);

  expect(getPending('half').notification).toMatchObject(
    Platform.select({
      ios: { ios: { threadId: 'session' } },
      android: { android: { timeoutAfter: 25 * MINUTE_MS } },
    }),
  );
});

test('tapping a notification opens its session', async () => {
  await renderOnRealNotifier({}, [buildSession()]);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await actAndSettle(() =>
    handleEvent({ type: EventType.PRESS, detail: getPending('half') }),
  );

  expect(getTimer()).toBeOnTheScreen();
});

test('Confirm done with the app closed is saved before the handler returns', async () => {
  const platform = createFakePlatform({ createNotifier, isForeground: false });
  await seedStorage(platform.storage, {
    appliances: [buildAppliance()],
    sessions: [buildSession({ startedAt: START_MS - HOUR_MS })],
  });
  const backgroundRuntime = createRuntime(platform);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({
    type: EventType.ACTION_PRESS,
    detail: {
      notification: { data: { sessionId: 'session', kind: 'finish' } },
      pressAction: { id: 'confirm' },
    },
  });
  backgroundRuntime.stop();

  const { store } = await launchRuntime({ platform });
  expect(selectSession(store.getState(), 'session').status).toBe('completed');
});
