import { screen } from '@testing-library/react-native';
import {
  buildAppliance,
  buildCompletedSession,
  buildHousehold,
  buildProgram,
  buildSession,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  START_MS,
} from '../support/builders';
import {
  advanceClock,
  getCard,
  getCardContent,
  getTimer,
  goBackToTabs,
  openCard,
  openTab,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';

const washer = buildAppliance();
const dryer = buildAppliance({
  id: 'dryer',
  type: 'dryer',
  name: 'Dryer',
  sortOrder: 1,
});
const program = buildProgram();

const renderWasher = sessions =>
  renderApp({ data: { appliances: [washer], programs: [program], sessions } });

describe('first launch', () => {
  beforeEach(async () => {
    await renderApp({ data: null });
    await press('Use without account');
  });

  test('creates a household named Home', () => {
    expect(
      screen.getByRole('button', { name: 'Home, switch household' }),
    ).toBeOnTheScreen();
  });

  test('shows Welcome only once', async () => {
    await relaunchApp();

    expect(screen.getByText('Add your first appliance')).toBeOnTheScreen();
  });
});

describe("the card's button", () => {
  test('opens the appliance when it was never started', async () => {
    await renderWasher([]);

    await press('Set a timer on Washer');

    expect(screen.getByText('Start timer')).toBeOnTheScreen();
  });

  test('starts the last program', async () => {
    await renderWasher([
      buildCompletedSession({ program, startedAt: START_MS - DAY_MS }),
    ]);

    await press('Start Cotton on Washer');

    expect(getCard('Washer')).toHaveAccessibleName(
      'Washer, Running, 1 hour left, ends 15:00',
    );
  });

  test('repeats the last countdown', async () => {
    await renderWasher([
      buildCompletedSession({ durationMin: 12, startedAt: START_MS - DAY_MS }),
    ]);

    await press('Start Countdown on Washer');

    expect(getCardContent('Washer')).toHaveTextContent(/12:00/);
  });

  test('pauses a running countdown', async () => {
    await renderWasher([buildSession()]);

    await press('Pause Washer');

    expect(getCard('Washer')).toHaveAccessibleName(
      'Washer, Paused, 1 hour left',
    );
  });

  test('stops a Measure session', async () => {
    await renderWasher([buildSession({ durationMin: null })]);

    await press('Stop Washer');

    expect(getCard('Washer')).toHaveAccessibleName(/Awaiting confirmation/);
  });

  test('confirms a finished session', async () => {
    await renderWasher([buildSession({ startedAt: START_MS - HOUR_MS })]);

    await press('Confirm Washer done');

    expect(getCard('Washer')).toHaveAccessibleName(/^Washer, Idle/);
  });
});

test.each([
  [14, 'Awaiting confirmation'],
  [15, 'Overdue'],
])(
  '%i minutes after the finish, the card says %s',
  async (minutes, expectedStatus) => {
    await renderWasher([buildSession()]);

    await advanceClock(HOUR_MS + minutes * MINUTE_MS);

    expect(getCard('Washer')).toHaveAccessibleName(
      `Washer, ${expectedStatus}, Finished ${minutes} min ago`,
    );
  },
);

test("a card's spoken sentence does not change from second to second", async () => {
  await renderWasher([buildSession()]);

  await advanceClock(20000);

  expect(getCard('Washer')).toHaveAccessibleName(
    'Washer, Running, 1 hour left, ends 15:00',
  );
});

test('keeps a changed order of cards', async () => {
  await renderApp({ data: { appliances: [washer, dryer] } });
  await press('Reorder');

  await press('Move Dryer up');
  await relaunchApp();

  const cards = screen.getAllByRole('button', { name: /, Idle$/ });
  expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
    'Dryer, Idle',
    'Washer, Idle',
  ]);
});

describe('starting on an appliance that awaits confirmation', () => {
  beforeEach(async () => {
    await renderWasher([buildSession({ startedAt: START_MS - HOUR_MS })]);
    await openCard('Washer');
    await openTab('Program');
    await press('Start');
    await press('Confirm and start');
  });

  test('starts the new session', () => {
    expect(getTimer()).toHaveTextContent(/^1:00:00/);
  });

  test('completes the old session', async () => {
    await press('Back');

    expect(screen.getByText('Today 14:00 · Completed')).toBeOnTheScreen();
  });
});

test('cannot start on an appliance that is running', async () => {
  await renderWasher([buildSession()]);

  await openCard('Washer');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

describe('households', () => {
  const cottage = buildHousehold({ id: 'cottage', name: 'Cottage' });
  const oven = buildAppliance({
    id: 'oven',
    name: 'Oven',
    householdId: 'cottage',
  });
  const renderTwoHouseholds = () =>
    renderApp({
      data: {
        households: [buildHousehold(), cottage],
        appliances: [washer, oven],
        sessions: [
          buildSession({ appliance: oven, startedAt: START_MS - HOUR_MS }),
        ],
      },
    });
  const openHouseholds = async () => {
    await press(/switch household/);
    await press('Manage households');
  };

  test('the switcher marks another household with a session to confirm', async () => {
    await renderTwoHouseholds();

    await press(/Another household has a timer to confirm$/);

    expect(
      screen.getByRole('radio', { name: 'Cottage, 1 to confirm' }),
    ).toBeOnTheScreen();
  });

  test('switching shows the appliances of that household', async () => {
    await renderTwoHouseholds();
    await press(/switch household/);

    await press(/^Cottage/, 'radio');

    expect(getCard('Oven')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Washer/ })).toBeNull();
  });

  test('a new household becomes the current one', async () => {
    await renderApp();
    await openHouseholds();
    await press('New household');
    await typeText('Name', 'Studio');

    await press('Save');
    await goBackToTabs();

    expect(
      screen.getByRole('button', { name: 'Studio, switch household' }),
    ).toBeOnTheScreen();
  });

  test('renames a household', async () => {
    await renderApp();
    await openHouseholds();
    await press(/^Home, /);
    await press('Rename');
    await typeText('Name', 'Flat');

    await press('Save');

    expect(screen.getByRole('heading', { name: 'Flat' })).toBeOnTheScreen();
  });

  test('deleting the last household creates an empty one', async () => {
    await renderApp();
    await openHouseholds();
    await press(/^Home, /);

    await press('Delete household');
    await press('Delete');
    await goBackToTabs();

    expect(screen.getByText('Add your first appliance')).toBeOnTheScreen();
  });
});
