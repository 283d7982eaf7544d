import { screen } from '@testing-library/react-native';
import {
  buildAppliance,
  buildCompletedSession,
  buildProgram,
  buildSession,
  DAY_MS,
  MINUTE_MS,
  START_MS,
} from '../support/builders';
import {
  advanceClock,
  getCardContent,
  getReminderMinutes,
  goBackToTabs,
  openCard,
  openTab,
  press,
  renderApp,
  typeDuration,
  typeText,
} from '../support/renderApp';

const program = buildProgram();

const renderRunningWasher = () =>
  renderApp({
    data: {
      appliances: [buildAppliance()],
      programs: [program],
      sessions: [
        buildCompletedSession({
          id: 'old',
          program,
          startedAt: START_MS - DAY_MS,
        }),
        buildSession({ program }),
      ],
    },
  });

describe('adding an appliance', () => {
  beforeEach(async () => {
    await renderApp();
    await press('Add appliance');
  });

  test('choosing a type prefills the name', async () => {
    await press('Oven', 'radio');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oven');
  });

  test('choosing a type keeps a typed name', async () => {
    await typeText('Name', 'Upstairs');

    await press('Oven', 'radio');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Upstairs');
  });

  test('offers icons only for the Custom type', async () => {
    expect(screen.queryByRole('radio', { name: 'Coffee' })).toBeNull();

    await press('Custom', 'radio');

    expect(screen.getByRole('radio', { name: 'Coffee' })).toBeOnTheScreen();
  });

  test('a name of 41 characters gets an inline message', async () => {
    await typeText('Name', 'x'.repeat(41));

    await press('Save');

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });

  test('going back asks before it loses typed text', async () => {
    await typeText('Name', 'Upstairs');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Upstairs');
  });

  test('discarding leaves without saving', async () => {
    await typeText('Name', 'Upstairs');

    await press('Back');
    await press('Discard');

    expect(screen.getAllByRole('button', { name: /, Idle$/ })).toHaveLength(1);
  });
});

describe('editing an appliance that is running', () => {
  let runtime;
  beforeEach(async () => {
    runtime = await renderRunningWasher();
    await openCard('Washer');
    await press('Edit appliance');
  });

  test('switching reminders off cancels the pending ones', async () => {
    await press('Reminders', 'switch');
    await press('Save');

    expect(getReminderMinutes()).toEqual([]);
  });

  test('renaming updates the pending reminders', async () => {
    await typeText('Name', 'Old Miele');
    await press('Save');

    const notifications =
      runtime.platform.fakeNotifier.getScheduledNotifications();
    expect(notifications.map(({ title }) => title)).toEqual(
      Array(3).fill('Old Miele · Cotton'),
    );
  });

  test('deleting it removes its programs and reminders', async () => {
    await press('Delete appliance');
    await press('Delete');

    expect(runtime.store.getState().entities.programs).toEqual({});
    expect(getReminderMinutes()).toEqual([]);
  });

  test('deleting it keeps its history, labelled as deleted', async () => {
    await press('Delete appliance');
    await press('Delete');
    await openTab('History');

    expect(screen.getAllByText('(deleted appliance) · Cotton')).toHaveLength(1);
  });
});

describe('programs', () => {
  test('adds a typical program in one tap', async () => {
    await renderApp();
    await openCard('Washer');

    await press('Add Wool, 40 min');

    expect(screen.getByRole('radio', { name: 'Wool, 40 min' })).toBeChecked();
  });

  test('adds a program of unknown duration', async () => {
    await renderApp();
    await openCard('Washer');
    await press('Add program');
    await typeText('Name', 'Bedding');
    await press('Duration unknown', 'switch');

    await press('Save');

    expect(
      screen.getByRole('radio', { name: 'Bedding, Unknown' }),
    ).toBeOnTheScreen();
  });

  test('Start without a program says what to do', async () => {
    await renderApp();
    await openCard('Washer');

    await press('Start');

    expect(screen.getByText(/^Add a program first/)).toBeOnTheScreen();
  });

  test.each([
    [
      'editing',
      async () => {
        await typeDuration(0, 5);
        await press('Save');
      },
    ],
    [
      'deleting',
      async () => {
        await press('Delete program');
        await press('Delete');
      },
    ],
  ])(
    '%s a program leaves its running session unchanged',
    async (name, changeProgram) => {
      await renderRunningWasher();
      await openCard('Washer');
      await press('Edit Cotton');

      await changeProgram();
      await goBackToTabs();

      expect(getCardContent('Washer')).toHaveTextContent(/1:00:00/);
    },
  );
});

test('an appliance with no programs to offer opens on Countdown', async () => {
  await renderApp({
    data: { appliances: [buildAppliance({ type: 'custom', name: 'Kettle' })] },
  });

  await openCard('Kettle');

  expect(screen.getByRole('tab', { name: 'Countdown' })).toBeSelected();
});

describe('the start panel of an appliance with a program', () => {
  beforeEach(async () => {
    await renderApp({
      data: { appliances: [buildAppliance()], programs: [buildProgram()] },
    });
    await openCard('Washer');
  });

  const saveProgramAs = async name => {
    await typeText('Name', name);
    await press('Save');
  };

  test('a program that was just added is selected', async () => {
    await press('Add program');

    await saveProgramAs('Wool');

    expect(screen.getByRole('radio', { name: /^Wool/ })).toBeChecked();
  });

  test('a measured duration saved as a new program is selected', async () => {
    await openTab('Measure');
    await press('Start');
    await advanceClock(20 * MINUTE_MS);
    await press('Stop');
    await press('Confirm done');
    await press('Save measured duration');

    await saveProgramAs('Wool');

    expect(screen.getByRole('radio', { name: 'Wool, 20 min' })).toBeChecked();
  });
});
