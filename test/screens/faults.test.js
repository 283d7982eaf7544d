import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createRuntime } from '../../services/runtime';
import { STATE_KEY } from '../../store/storedState';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createFakeStorage } from '../fakes/fakeStorage';
import { buildAppliance } from '../support/builders';
import {
  actAndSettle,
  getCard,
  getReminderMinutes,
  getTimer,
  openCard,
  openTab,
  press,
  relaunchApp,
  renderApp,
  startCountdown,
} from '../support/renderApp';
import { seedStorage } from '../support/seedStorage';

const SAVE_FAILED = /^Your latest changes are not saved yet/;
const REMINDERS_FAILED = /^Reminders could not be set/;

const rejectOperation = () => Promise.reject(new Error('storage failed'));
const waitForRetries = () =>
  actAndSettle(() => jest.advanceTimersByTimeAsync(2000));

const createSeededPlatform = async () => {
  const platform = createFakePlatform();
  await seedStorage(platform.storage, { appliances: [buildAppliance()] });
  return platform;
};

const renderStoredText = text =>
  renderApp({
    data: null,
    platform: createFakePlatform({
      storage: createFakeStorage({ [STATE_KEY]: text }),
    }),
  });

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['truncated', '{"entities":', 'Your data is damaged'],
  [
    'invalid',
    '{"_persist":{"version":1},"entities":5}',
    'Your data is damaged',
  ],
  ['newer', '{"_persist":{"version":99}}', 'Update the app'],
])(
  '%s stored data shows a recovery screen and is not overwritten',
  async (name, text, expectedTitle) => {
    const { platform } = await renderStoredText(text);

    await press('Try again');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(platform.storage.getEntries()).toEqual({ [STATE_KEY]: text });
  },
);

test('starting over keeps the damaged data under another key', async () => {
  const { platform } = await renderStoredText('{"entities":');

  await press('Start over');
  await press('Start over');

  expect(screen.getByText('Use without account')).toBeOnTheScreen();
  expect(Object.values(platform.storage.getEntries())).toContain(
    '{"entities":',
  );
});

test('after a failed read, Try again opens the data', async () => {
  const platform = await createSeededPlatform();
  platform.storage.hooks.beforeRead = rejectOperation;
  await renderApp({ data: null, platform });
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  platform.storage.hooks.beforeRead = null;

  await press('Try again');

  expect(getCard('Washer')).toBeOnTheScreen();
});

test('a read that takes a minute still opens the data', async () => {
  const platform = await createSeededPlatform();
  platform.storage.hooks.beforeRead = () =>
    new Promise(resolve => setTimeout(resolve, 60000));
  const runtime = createRuntime(platform);
  runtime.launch();
  render(<App runtime={runtime} />);
  expect(screen.getByTestId('launch-screen')).toBeOnTheScreen();

  await actAndSettle(() => jest.advanceTimersByTimeAsync(60000));

  expect(getCard('Washer')).toBeOnTheScreen();
  runtime.stop();
});

describe('on a full disk', () => {
  let storage;
  beforeEach(async () => {
    ({ storage } = (await renderApp()).platform);
    storage.hooks.beforeWrite = rejectOperation;
    await startCountdown(20);
    await waitForRetries();
  });

  test('the timer runs, and the user is told that it is not saved', () => {
    expect(getTimer()).toHaveTextContent(/^19:58/);
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
  });

  test('the timer is saved once there is room', async () => {
    storage.hooks.beforeWrite = null;

    await waitForRetries();
    expect(screen.queryByText(SAVE_FAILED)).toBeNull();
    await relaunchApp();

    expect(getCard('Washer')).toHaveAccessibleName(/Running/);
  });
});

describe('with a notifier that throws', () => {
  let system;
  beforeEach(async () => {
    ({ system } = (await renderApp()).platform.fakeNotifier);
    system.error = new Error('scheduling failed');
    await startCountdown(8);
    await waitForRetries();
  });

  test('the timer runs, and the user is told', () => {
    expect(getTimer()).toHaveTextContent(/^7:58/);
    expect(screen.getByText(REMINDERS_FAILED)).toBeOnTheScreen();
  });

  test('the reminders are scheduled once it recovers', async () => {
    system.error = null;

    await waitForRetries();

    expect(getReminderMinutes()).toEqual([
      ['half', 4],
      ['finish', 8],
    ]);
    expect(screen.queryByText(REMINDERS_FAILED)).toBeNull();
  });
});

test('a screen that throws shows the recovery screen, which leads back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const DurationPicker = () => {
    throw new Error('render failed');
  };
  await renderApp({ platform: createFakePlatform({ DurationPicker }) });
  await openCard('Washer');
  await openTab('Countdown');
  await press('Choose with a wheel');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Try again');

  expect(getCard('Washer')).toBeOnTheScreen();
});
