import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/fakePlatform';
import {
  buildAppliance,
  buildProgram,
  buildSession,
  HOUR_MS,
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
  relaunchApp,
  renderApp,
  startCountdown,
  typeDuration,
  typeText,
} from '../support/renderApp';

const RANGE_MESSAGE = 'Choose between 1 minute and 24 hours, in whole numbers.';

const doubleTap = name => {
  const button = screen.getByRole('button', { name });
  return actAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
};

const getHistoryRows = async () => {
  await goBackToTabs();
  await openTab('History');
  return screen.getAllByRole('button', { name: /^Washer · / });
};

describe('across the change to summer time', () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2027-03-28T01:30:00+01:00'));
    await renderApp();
    await startCountdown(120);
  });

  test('120 minutes from 01:30 end at 04:30', () => {
    expect(getTimer()).toHaveTextContent(/^2:00:00/);
    expect(screen.getByText('Ends 04:30')).toBeOnTheScreen();
  });

  test('History shows 2 h', async () => {
    await advanceClock(2 * HOUR_MS);
    await press('Confirm done');

    const [row] = await getHistoryRows();

    expect(row).toHaveAccessibleName(/, 2 h$/);
  });
});

describe('with the clock set back 3 hours', () => {
  beforeEach(async () => {
    await renderApp();
    await startCountdown(30);
    await advanceClock(-3 * HOUR_MS);
  });

  test('a 30-minute timer shows no more than 30:00', () => {
    expect(getTimer()).toHaveTextContent(/^30:00/);
  });

  test('the duration is not negative', async () => {
    await press('Finish now');

    const [row] = await getHistoryRows();

    expect(row).toHaveAccessibleName(/, 0 s$/);
  });
});

describe('killed 10 minutes into 60', () => {
  beforeEach(async () => {
    await renderApp();
    await startCountdown(60);
    await advanceClock(10 * MINUTE_MS);
  });

  test('a relaunch at 25 shows 35:00 with three pending reminders', async () => {
    await relaunchApp({ closedForMs: 15 * MINUTE_MS });

    expect(getCardContent('Washer')).toHaveTextContent(/35:00/);
    expect(getReminderMinutes()).toEqual([
      ['half', 30],
      ['fiveMin', 55],
      ['finish', 60],
    ]);
  });

  test('a relaunch at 70 shows the finish at 60', async () => {
    await relaunchApp({ closedForMs: 60 * MINUTE_MS });

    expect(getCard('Washer')).toHaveAccessibleName(
      'Washer, Awaiting confirmation, Finished 10 min ago',
    );
  });

  test('a relaunch at 70 replays no reminder', async () => {
    const { platform } = await relaunchApp({ closedForMs: 60 * MINUTE_MS });

    expect(platform.fakeNotifier.getDeliveredNotifications()).toHaveLength(3);
    expect(getReminderMinutes()).toEqual([]);
  });
});

describe('30 minutes, paused at 18 and relaunched 45 minutes later', () => {
  beforeEach(async () => {
    await renderApp();
    await startCountdown(30);
    await advanceClock(18 * MINUTE_MS);
    await press('Pause');
    await relaunchApp({ closedForMs: 45 * MINUTE_MS });
  });

  test('still shows 12:00, without a finish time or reminders', () => {
    expect(getCardContent('Washer')).toHaveTextContent(/12:00Paused$/);
    expect(getReminderMinutes()).toEqual([]);
  });

  test('resumes with only the five-minute and finish reminders', async () => {
    await press('Resume Washer');

    expect(getReminderMinutes()).toEqual([
      ['fiveMin', 70],
      ['finish', 75],
    ]);
  });
});

test('marks a finish after midnight as tomorrow', async () => {
  jest.setSystemTime(Date.parse('2027-01-12T23:30:00+01:00'));
  await renderApp();

  await startCountdown(90);

  expect(screen.getByText('Ends tomorrow 01:00')).toBeOnTheScreen();
});

test.each([
  [true, 'Ends 15:56'],
  [false, 'Ends 3:56 PM'],
])(
  'with uses24HourClock %s shows "%s"',
  async (uses24HourClock, expectedText) => {
    await renderApp({ platform: createFakePlatform({ uses24HourClock }) });

    await startCountdown(116);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a double tap on Start creates one session', async () => {
  const { store } = await renderApp({
    data: { appliances: [buildAppliance()], programs: [buildProgram()] },
  });
  await openCard('Washer');

  await doubleTap('Start');

  expect(Object.keys(store.getState().entities.sessions)).toHaveLength(1);
});

test('a double tap on Confirm done creates one history row', async () => {
  await renderApp({
    data: {
      appliances: [buildAppliance()],
      sessions: [buildSession({ startedAt: START_MS - HOUR_MS })],
    },
  });
  await openSessionOf('Washer');

  await doubleTap('Confirm done');

  expect(await getHistoryRows()).toHaveLength(1);
});

test.each(['４５', '४५', ' 45 '])(
  'reads minutes typed as "%s" as 45',
  async minutes => {
    await renderApp();

    await startCountdown(minutes);

    expect(getTimer()).toHaveTextContent(/^45:00/);
  },
);

test.each(['0', '1441', '1,5', 'abc'])(
  'names the valid range for minutes "%s" and keeps them',
  async minutes => {
    await renderApp();

    await startCountdown(minutes);

    expect(screen.getByText(RANGE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue(minutes);
  },
);

test('starts a countdown of 24 hours', async () => {
  await renderApp();
  await openCard('Washer');
  await openTab('Countdown');
  await typeDuration(24, '');

  await press('Start');

  expect(getTimer()).toHaveTextContent(/^24:00:00/);
});

describe('the name <b>{{x}}</b> $t(a) & Co', () => {
  const name = '<b>{{x}}</b> $t(a) & Co';
  const renderStartedAppliance = async () => {
    const runtime = await renderApp({
      data: { appliances: [buildAppliance({ name })] },
    });
    await press(`Set a timer on ${name}`);
    await openTab('Countdown');
    await press('Start');
    return runtime;
  };

  test('is literal inside a translated sentence', async () => {
    await renderStartedAppliance();

    await press('Cancel');

    expect(screen.getByText(`Timer on ${name} cancelled`)).toBeOnTheScreen();
  });

  test('is literal in notifications', async () => {
    const { platform } = await renderStartedAppliance();

    const [notification] = platform.fakeNotifier.getScheduledNotifications();

    expect(notification.title).toBe(name);
  });
});

test('a name of only spaces gets an inline message and is kept', async () => {
  await renderApp();
  await press('Add appliance');
  await typeText('Name', '   ');

  await press('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name').props.value).toBe('   ');
});

test.each(['क', '🧺'])('accepts a name of 40 × %s', async character => {
  await renderApp();
  await press('Add appliance');
  await typeText('Name', character.repeat(40));

  await press('Save');
  await relaunchApp();

  expect(getCard(character.repeat(40))).toBeOnTheScreen();
});
