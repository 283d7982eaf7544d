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
  actAndSettle,
  advanceClock,
  getCard,
  getCardContent,
  getReminderMinutes,
  getTimer,
  goBackToTabs,
  openCard,
  openSessionOf,
  openTab,
  press,
  renderApp,
  typeDuration,
  typeText,
} from '../support/renderApp';

const washer = buildAppliance();
const program = buildProgram();

/** Opens a 60-minute Cotton session that started elapsedMin ago. */
const renderSession = async (elapsedMin, data) => {
  const session = buildSession({
    program,
    startedAt: START_MS - elapsedMin * MINUTE_MS,
  });
  const runtime = await renderApp({
    data: {
      appliances: [washer],
      programs: [program],
      ...data,
      sessions: [...(data?.sessions ?? []), session],
    },
  });
  await openSessionOf('Washer');
  return runtime;
};

const setTimeLeft = async (hours, minutes) => {
  await press('Set time left');
  await typeDuration(hours, minutes);
  await press('Done');
};

describe('adjusting the time', () => {
  test('3:00 left and +5 gives 8:00', async () => {
    await renderSession(57);

    await press('+5 min');

    expect(getTimer()).toHaveTextContent(/^8:00/);
  });

  test('finished 10 minutes ago and +5 gives a running timer with 5:00', async () => {
    await renderSession(70);

    await press('+5 min');

    expect(getTimer()).toHaveTextContent(/^5:00/);
    expect(getTimer()).toHaveAccessibleName(/^Running/);
  });

  test('3:00 left and −5 finishes the timer', async () => {
    await renderSession(57);

    await press('−5 min');

    expect(getTimer()).toHaveAccessibleName(
      /^Awaiting confirmation · just now/,
    );
  });

  test('a paused timer stays paused', async () => {
    await renderSession(10);
    await press('Pause');

    await setTimeLeft(0, 20);

    expect(getTimer()).toHaveTextContent(/^20:00Paused/);
  });

  test('moves the reminders', async () => {
    await renderSession(57);

    await press('+5 min');

    expect(getReminderMinutes()).toEqual([
      ['fiveMin', 3],
      ['finish', 8],
    ]);
  });

  test('leaves the saved program unchanged', async () => {
    await renderSession(57);

    await press('+5 min');
    await press('Back');

    expect(
      screen.getByRole('radio', { name: 'Cotton, 1 h' }),
    ).toBeOnTheScreen();
  });

  test('refuses a total over 24 hours and names the maximum', async () => {
    await renderSession(30);

    await setTimeLeft(24, 0);

    expect(screen.getByText(/Choose 23 h 30 min or less\.$/)).toBeOnTheScreen();
  });

  test('the finish notification offers +5 min', async () => {
    const { fakeNotifier } = (await renderSession(57)).platform;
    await advanceClock(3 * MINUTE_MS);
    const [notification] = fakeNotifier.getDisplayedNotifications();
    const action = notification.actions.find(({ title }) => title === '+5 min');

    await actAndSettle(() =>
      fakeNotifier.pressNotification(notification, action.id),
    );

    expect(getTimer()).toHaveTextContent(/^5:00/);
  });
});

describe('the offer to update a program', () => {
  test('saves a duration that was 2 minutes off', async () => {
    await renderSession(58);
    await press('Finish now');

    await press('Update program');

    expect(
      screen.getByRole('radio', { name: 'Cotton, 58 min' }),
    ).toBeOnTheScreen();
  });

  test('is not made for a duration that was 1 minute off', async () => {
    await renderSession(59);

    await press('Finish now');

    expect(screen.queryByText('Update program')).toBeNull();
  });

  test('does not return once declined', async () => {
    await renderSession(40);
    await press('Finish now');

    await press('Not now');
    await goBackToTabs();

    expect(screen.queryByText('Update program')).toBeNull();
  });
});

describe('at 00:10, a 60-minute program started 35 minutes ago', () => {
  let runtime;
  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2027-01-13T00:10:00+01:00'));
    runtime = await renderApp({
      data: { appliances: [washer], programs: [program] },
    });
    await openCard('Washer');
    await press('Started just now');
    await typeDuration(0, 35);
    await press('Done');
    await press('Start');
  });

  test('has 25:00 left and began yesterday', () => {
    expect(getTimer()).toHaveTextContent(/^25:00/);
    expect(screen.getByText('Started yesterday 23:35')).toBeOnTheScreen();
  });

  test('gets only its remaining reminders', () => {
    const reminders = runtime.platform.fakeNotifier.getScheduledReminders();

    expect(reminders.map(({ kind }) => kind)).toEqual(['fiveMin', 'finish']);
  });
});

test('backdates a session that is already running', async () => {
  await renderSession(0);

  await press('Started 14:00');
  await press('15 min', 'radio');
  await press('Done');

  expect(getTimer()).toHaveTextContent(/^45:00/);
});

describe('follow-up reminders', () => {
  test('once switched on, come every 30 minutes after the finish, three times', async () => {
    await renderSession(59);
    await press('Back');
    await press('Edit appliance');

    await press('Follow-up reminders', 'switch');
    await press('Save');

    expect(getReminderMinutes()).toEqual([
      ['finish', 1],
      ['followUp1', 31],
      ['followUp2', 61],
      ['followUp3', 91],
    ]);
  });

  test('stop at the confirmation', async () => {
    await renderSession(70, {
      appliances: [buildAppliance({ followUpsOn: true })],
    });
    expect(getReminderMinutes()).toHaveLength(3);

    await press('Confirm done');

    expect(getReminderMinutes()).toEqual([]);
  });
});

describe('washer to dryer', () => {
  const dryer = buildAppliance({ id: 'dryer', type: 'dryer', name: 'Dryer' });
  const dryProgram = buildProgram({
    id: 'dry',
    applianceId: 'dryer',
    durationMin: 70,
  });
  const dryerFields = { id: 'drying', appliance: dryer, program: dryProgram };
  const data = { appliances: [washer, dryer], programs: [program, dryProgram] };

  test("confirms the washer and starts the dryer's last program", async () => {
    await renderSession(64, {
      ...data,
      sessions: [
        buildCompletedSession({ ...dryerFields, startedAt: START_MS - DAY_MS }),
      ],
    });

    await press(/^Confirm and start Dryer/);
    await goBackToTabs();

    expect(getCard('Washer')).toHaveAccessibleName(/Idle/);
    expect(getCardContent('Dryer')).toHaveTextContent(/1:10:00/);
  });

  test('opens a dryer that was never started', async () => {
    await renderSession(64, data);

    await press('Confirm and start Dryer');

    expect(screen.getByRole('heading', { name: 'Dryer' })).toBeOnTheScreen();
  });

  test('is not offered while the dryer is busy', async () => {
    await renderSession(64, { ...data, sessions: [buildSession(dryerFields)] });

    expect(screen.queryByText('Confirm and start Dryer')).toBeNull();
  });
});

test('a note from the start panel goes on the new session', async () => {
  await renderApp({ data: { appliances: [washer], programs: [program] } });
  await openCard('Washer');
  await press('Add note');
  await typeText('Note', 'towels');
  await press('Save');

  await press('Start');

  expect(screen.getByText('Cotton · towels')).toBeOnTheScreen();
});

describe('a note', () => {
  let runtime;
  const addNote = async text => {
    await press('Add note');
    await typeText('Note', text);
    await press('Save');
  };
  beforeEach(async () => {
    runtime = await renderSession(10);
  });

  test('is shown on the card', async () => {
    await addNote('towels');
    await goBackToTabs();

    expect(getCardContent('Washer')).toHaveTextContent(/towels/);
  });

  test('is shown in reminders', async () => {
    await addNote('towels');

    const [notification] =
      runtime.platform.fakeNotifier.getScheduledNotifications();
    expect(notification.title).toBe('Washer · Cotton · towels');
  });

  test('is shown in History', async () => {
    await addNote('towels');
    await press('Finish now');
    await goBackToTabs();

    await openTab('History');

    expect(screen.getByText('14:00 · Completed · towels')).toBeOnTheScreen();
  });

  test('that is being typed survives the finish of the timer', async () => {
    await press('Add note');
    await typeText('Note', 'tow');

    await advanceClock(50 * MINUTE_MS);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('tow');
  });

  test('of 41 characters gets an inline message', async () => {
    await addNote('x'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });
});
