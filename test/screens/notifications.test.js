import { screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../fakes/fakeNotifier';
import { createFakePlatform } from '../fakes/fakePlatform';
import {
  buildAppliance,
  buildHousehold,
  buildSession,
  MINUTE_MS,
} from '../support/builders';
import {
  actAndSettle,
  advanceClock,
  getReminderMinutes,
  getTimer,
  openCard,
  openTab,
  press,
  renderApp,
  startCountdown,
} from '../support/renderApp';

const DENIED_MESSAGE = 'Notifications are off, so you will not be reminded.';

const renderWithPermission = async (permissionStatus, permissionAnswer) => {
  const fakeNotifier = createFakeNotifier({
    permissionStatus,
    permissionAnswer,
  });
  const { platform } = await renderApp({
    platform: createFakePlatform({ fakeNotifier }),
  });
  return platform;
};

const changePermissionInSettings = async (platform, permissionStatus) => {
  await actAndSettle(() => platform.device.setForeground(false));
  platform.fakeNotifier.system.permissionStatus = permissionStatus;
  await actAndSettle(() => platform.device.setForeground(true));
};

test('asks for permission at the first countdown, then schedules its reminders', async () => {
  await renderWithPermission('undetermined', 'granted');

  await startCountdown(8);

  expect(getReminderMinutes()).toEqual([
    ['half', 4],
    ['finish', 8],
  ]);
});

test('does not ask for permission for a Measure session', async () => {
  const { fakeNotifier } = await renderWithPermission(
    'undetermined',
    'granted',
  );
  await openCard('Washer');
  await openTab('Measure');

  await press('Start');

  expect(fakeNotifier.system.permissionStatus).toBe('undetermined');
});

test('with permission denied, the timer runs under a banner', async () => {
  await renderWithPermission('undetermined', 'denied');

  await startCountdown(8);

  expect(getTimer()).toHaveTextContent(/^8:00/);
  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

test('the banner opens the system settings', async () => {
  const { fakeNotifier } = await renderWithPermission('denied');
  await startCountdown(8);

  await press('Open settings');

  expect(fakeNotifier.system.settingsOpenCount).toBe(1);
});

test('a missing exact-alarm permission also shows a banner', async () => {
  await renderWithPermission('inexact');

  await startCountdown(8);

  expect(screen.getByText(/^Reminders may arrive late/)).toBeOnTheScreen();
});

test('permission granted in the system settings schedules the reminders', async () => {
  const platform = await renderWithPermission('denied');
  await startCountdown(8);

  await changePermissionInSettings(platform, 'granted');

  expect(getReminderMinutes()).toEqual([
    ['half', 4],
    ['finish', 8],
  ]);
});

test('permission revoked mid-timer shows the banner on return', async () => {
  const platform = await renderWithPermission('granted');
  await startCountdown(8);

  await changePermissionInSettings(platform, 'denied');

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

test('Settings shows the permission status', async () => {
  await renderWithPermission('denied');

  await openTab('Settings');

  expect(
    screen.getByRole('button', { name: 'Notifications, Turned off' }),
  ).toBeOnTheScreen();
});

test("a session's notifications are cleared when it is confirmed", async () => {
  const { fakeNotifier } = await renderWithPermission('granted');
  await startCountdown(8);
  await advanceClock(8 * MINUTE_MS);
  expect(fakeNotifier.getDisplayedNotifications()).toHaveLength(2);

  await press('Confirm done');

  expect(fakeNotifier.getDisplayedNotifications()).toEqual([]);
});

describe('with Settings in front and a session in another household', () => {
  let platform;
  beforeEach(async () => {
    ({ platform } = await renderApp({
      data: {
        households: [buildHousehold({ id: 'cottage' }), buildHousehold()],
        appliances: [buildAppliance()],
        sessions: [buildSession()],
      },
    }));
    await openTab('Settings');
    await press('Backup and restore');
    await advanceClock(30 * MINUTE_MS);
  });

  test('tapping a notification opens the session', async () => {
    const [notification] = platform.fakeNotifier.getDisplayedNotifications();

    await actAndSettle(() =>
      platform.fakeNotifier.pressNotification(notification, 'open'),
    );

    expect(getTimer()).toHaveTextContent(/^30:00/);
  });

  test('a deep link opens the session', async () => {
    await actAndSettle(() =>
      platform.device.openUrl('appliancetimer://session/session'),
    );

    expect(getTimer()).toHaveTextContent(/^30:00/);
  });
});
