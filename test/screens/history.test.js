import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import {
  buildAppliance,
  buildCompletedSession,
  buildProgram,
  DAY_MS,
  HOUR_MS,
  START_MS,
} from '../support/builders';
import {
  actAndSettle,
  goBackToTabs,
  openCard,
  openTab,
  press,
  relaunchApp,
  renderApp,
  typeDuration,
  typeText,
} from '../support/renderApp';

const oven = buildAppliance({
  id: 'oven',
  type: 'oven',
  name: 'Oven',
  sortOrder: 1,
});
const program = buildProgram();
const startedAt = START_MS - 3 * HOUR_MS;

const renderTab = async (tabName, sessions) => {
  const runtime = await renderApp({
    data: {
      appliances: [buildAppliance(), oven],
      programs: [program],
      sessions,
    },
  });
  await openTab(tabName);
  return runtime;
};

const queryRows = () =>
  screen.queryAllByRole('button', { name: /(Completed|Cancelled)/ });

test.each(['History', 'Statistics'])(
  '%s without sessions says so',
  async tabName => {
    await renderTab(tabName, []);

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  },
);

test('History filters by appliance', async () => {
  await renderTab('History', [
    buildCompletedSession({ id: 'wash', startedAt }),
    buildCompletedSession({ id: 'bake', startedAt, appliance: oven }),
  ]);

  await press('Oven', 'radio');

  expect(queryRows()).toHaveLength(1);
  expect(queryRows()[0]).toHaveAccessibleName(/^Oven/);
});

test("a row's accessibility action deletes it for good", async () => {
  await renderTab('History', [buildCompletedSession({ startedAt })]);

  await actAndSettle(() =>
    fireEvent(queryRows()[0], 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );
  await relaunchApp();
  await openTab('History');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test('a Measure row is saved as a new program, with an edited duration', async () => {
  await renderTab('History', [
    buildCompletedSession({ startedAt, durationMin: null, elapsedSec: 1500 }),
  ]);
  await press(/Measure/);
  await press('Save as program');

  await typeText('Name', 'Rinse');
  await typeDuration(0, 22);
  await press('Save');

  await goBackToTabs();
  await openTab('Home');
  await openCard('Washer');
  await openTab('Program');
  expect(
    screen.getByRole('radio', { name: 'Rinse, 22 min' }),
  ).toBeOnTheScreen();
});

test('Appliance Detail shows the last 5 sessions', async () => {
  await renderTab(
    'Home',
    times(7, index =>
      buildCompletedSession({
        id: `s${index}`,
        startedAt: startedAt - index * 40 * DAY_MS,
      }),
    ),
  );

  await openCard('Washer');

  expect(queryRows()).toHaveLength(5);
});

test('an unreadable archive is reported, and Try again reads it', async () => {
  const { platform } = await renderTab('Home', [
    buildCompletedSession({ startedAt }),
  ]);
  platform.storage.hooks.beforeRead = () =>
    Promise.reject(new Error('read failed'));
  await openTab('History');
  expect(screen.getByText('History could not be read')).toBeOnTheScreen();
  platform.storage.hooks.beforeRead = null;

  await press('Try again');

  expect(queryRows()).toHaveLength(1);
});

describe('Statistics', () => {
  const firstMidnight = Date.parse('2027-01-06T00:00:00+01:00');
  const buildEndedAt = (id, endedAt, fields) =>
    buildCompletedSession({
      id,
      program,
      startedAt: endedAt - HOUR_MS,
      ...fields,
    });

  test('7 days are today and the six before, by the day of the finish', async () => {
    await renderTab('Statistics', [
      buildEndedAt('inside', firstMidnight),
      buildEndedAt('outside', firstMidnight - 1),
    ]);

    expect(
      screen.getByRole('img', { name: 'Washer: 1 session' }),
    ).toBeOnTheScreen();
  });

  test('30 days include older sessions', async () => {
    await renderTab('Statistics', [
      buildEndedAt('old', START_MS - 29 * DAY_MS),
    ]);

    await press('Last 30 days', 'radio');

    expect(
      screen.getByRole('img', { name: 'Washer: 1 session' }),
    ).toBeOnTheScreen();
  });

  test('shows the total hours and the average per program', async () => {
    await renderTab('Statistics', [
      buildEndedAt('full', startedAt),
      buildEndedAt('half', startedAt - DAY_MS, { elapsedSec: 1800 }),
    ]);

    expect(screen.getByText('1.5 h')).toBeOnTheScreen();
    expect(screen.getByText('45 min')).toBeOnTheScreen();
  });
});
