import { screen } from '@testing-library/react-native';
import { selectSession } from '../../store/selectors';
import {
  buildAppliance,
  buildCompletedSession,
  buildSession,
  DAY_MS,
  MINUTE_MS,
  START_MS,
} from '../support/builders';
import {
  actAndSettle,
  getCard,
  getReminderMinutes,
  openSessionOf,
  openTab,
  press,
  renderApp,
  startCountdown,
} from '../support/renderApp';

const yesterdaySession = buildCompletedSession({
  startedAt: START_MS - DAY_MS,
});

const renderWasher = session =>
  renderApp({
    data: {
      appliances: [buildAppliance({ followUpsOn: true })],
      sessions: [session],
    },
  });

test('undoing a one-tap start leaves no session or reminder', async () => {
  await renderWasher(yesterdaySession);
  await press('Start Countdown on Washer');

  await press('Undo');

  expect(getCard('Washer')).toHaveAccessibleName(/Idle/);
  expect(getReminderMinutes()).toEqual([]);
});

test.each([
  ['Confirm done', 64],
  ['Discard', 64],
  ['Cancel', 10],
  ['Finish now', 10],
])(
  'undoing %s restores the session and its reminders exactly',
  async (buttonName, elapsedMin) => {
    const session = buildSession({
      startedAt: START_MS - elapsedMin * MINUTE_MS,
    });
    const { store } = await renderWasher(session);
    const expectedReminders = getReminderMinutes();
    await openSessionOf('Washer');
    await press(buttonName);

    await press('Undo');

    expect(selectSession(store.getState(), session.id)).toEqual(session);
    expect(getReminderMinutes()).toEqual(expectedReminders);
  },
);

test('undoing a history delete brings the row back', async () => {
  await renderWasher(yesterdaySession);
  await openTab('History');
  await press(/Completed/);
  await press('Delete session');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();

  await press('Undo');

  expect(screen.getByText('Washer · Countdown')).toBeOnTheScreen();
});

test.each([
  [4999, 1],
  [5000, 0],
])(
  'after %i ms there are %i Undo buttons',
  async (elapsedMs, expectedCount) => {
    await renderWasher(yesterdaySession);
    await press('Start Countdown on Washer');

    await actAndSettle(() => jest.advanceTimersByTimeAsync(elapsedMs));

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(
      expectedCount,
    );
  },
);

test('Undo is withdrawn once the appliance is started again', async () => {
  await renderWasher(buildSession());
  await openSessionOf('Washer');
  await press('Cancel');

  await press('Start');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('opening a form withdraws Undo, which would cover its Save button', async () => {
  await renderApp();
  await startCountdown(30);
  await press('Cancel');
  expect(screen.getByText('Undo')).toBeOnTheScreen();

  await press('Edit appliance');

  expect(screen.queryByText('Undo')).toBeNull();
});
