import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/fakePlatform';
import {
  buildAppliance,
  buildProgram,
  buildSession,
  MINUTE_MS,
  SECOND_MS,
  START_MS,
} from '../support/builders';
import {
  advanceClock,
  getCard,
  getReminderMinutes,
  getTimer,
  goBackToTabs,
  openCard,
  openTab,
  press,
  renderApp,
  startCountdown,
  typeText,
} from '../support/renderApp';

const getDeliveredKinds = ({ platform }) =>
  platform.fakeNotifier.getDeliveredNotifications().map(({ kind }) => kind);

test('acceptance 1: the first appliance appears as Idle', async () => {
  await renderApp({ data: null });
  await press('Use without account');

  await press('Add your first appliance');
  await press('Washer', 'radio');
  await typeText('Name', 'Washer 1');
  await press('Save');

  expect(getCard('Washer 1')).toHaveAccessibleName('Washer 1, Idle');
});

test('acceptance 2: a 20-minute countdown reminds at 10, 15 and 20 minutes, then awaits confirmation', async () => {
  const runtime = await renderApp();

  await startCountdown(20);
  expect(getReminderMinutes()).toEqual([
    ['half', 10],
    ['fiveMin', 15],
    ['finish', 20],
  ]);
  await advanceClock(20 * MINUTE_MS);

  expect(getDeliveredKinds(runtime)).toEqual(['half', 'fiveMin', 'finish']);
  expect(getTimer()).toHaveTextContent(/Awaiting confirmation/);
});

test('acceptance 3: an 8-minute countdown has no five-minute reminder', async () => {
  await renderApp();

  await startCountdown(8);

  expect(getReminderMinutes()).toEqual([
    ['half', 4],
    ['finish', 8],
  ]);
});

test('acceptance 4: a 5-minute pause moves the finish 5 minutes later', async () => {
  await renderApp();
  await startCountdown(30);
  await advanceClock(10 * MINUTE_MS);
  expect(screen.getByText('Ends 14:30')).toBeOnTheScreen();

  await press('Pause');
  await advanceClock(5 * MINUTE_MS);
  await press('Resume');

  expect(screen.getByText('Ends 14:35')).toBeOnTheScreen();
});

test('acceptance 5: a confirmed session is in History and Statistics', async () => {
  await renderApp({
    data: {
      appliances: [buildAppliance()],
      sessions: [buildSession({ startedAt: START_MS - 64 * MINUTE_MS })],
    },
  });
  await openCard('Washer');
  await press(/^Open timer/);

  await press('Confirm done');

  await goBackToTabs();
  await openTab('History');
  expect(
    screen.getByRole('button', {
      name: 'Washer · Countdown, 13:56 · Completed, 1 h',
    }),
  ).toBeOnTheScreen();
  await openTab('Statistics');
  expect(
    screen.getByRole('img', { name: 'Washer: 1 session' }),
  ).toBeOnTheScreen();
});

test('acceptance 6: a measurement of 47:40 is saved as 48 minutes', async () => {
  await renderApp({
    data: {
      appliances: [buildAppliance()],
      programs: [buildProgram({ name: 'Bedding', durationMin: null })],
    },
  });
  await openCard('Washer');
  await press('Start');
  await advanceClock(47 * MINUTE_MS + 40 * SECOND_MS);

  await press('Stop');
  await press('Confirm done');
  await press('Save measured duration');
  await press('Save');

  expect(
    screen.getByRole('radio', { name: 'Bedding, 48 min' }),
  ).toBeOnTheScreen();
});

test('acceptance 7: an appliance with reminders off schedules none', async () => {
  await renderApp({
    data: { appliances: [buildAppliance({ remindersOn: false })] },
  });

  await startCountdown(20);

  expect(getTimer()).toHaveTextContent(/^20:00/);
  expect(getReminderMinutes()).toEqual([]);
});

test('acceptance 11: offline, the timer runs and its reminders fire', async () => {
  const runtime = await renderApp({
    platform: createFakePlatform({ isConnected: false }),
  });

  await startCountdown(20);
  await advanceClock(16 * MINUTE_MS);

  expect(getTimer()).toHaveTextContent(/^4:00/);
  expect(getDeliveredKinds(runtime)).toEqual(['half', 'fiveMin']);
});
