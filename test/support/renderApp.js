import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import App from '../../App';
import { createFakePlatform } from '../fakes/fakePlatform';
import { buildAppliance, START_MS } from './builders';
import { launchRuntime } from './launchRuntime';

const TICK_MS = 250;

let currentRuntime;

beforeEach(() => jest.useFakeTimers({ now: START_MS }));

/** Runs `action` and lets storage, workers and React finish what it started. */
export const actAndSettle = async action => {
  await act(async () => {
    await action?.();
    await jest.advanceTimersByTimeAsync(0);
  });
  // A render can start a read of the archive, whose result is another render.
  await act(() => jest.advanceTimersByTimeAsync(0));
};

export const resizeWindow = (width, height = 844) =>
  actAndSettle(() =>
    fireEvent(screen.getByTestId('layout-root'), 'layout', {
      nativeEvent: { layout: { width, height } },
    }),
  );

/**
 * Renders the real App on a 390 dp phone and returns its runtime. `data` (see
 * seedStorage) defaults to one washer; null is a fresh install.
 */
export const renderApp = async ({
  data = { appliances: [buildAppliance()] },
  platform = createFakePlatform(),
} = {}) => {
  currentRuntime = await launchRuntime({ data, platform });
  render(<App runtime={currentRuntime} />);
  await resizeWindow(390);
  return currentRuntime;
};

/** Kills the app, lets closedForMs pass, and launches it again. */
export const relaunchApp = ({ closedForMs = 0 } = {}) => {
  screen.unmount();
  currentRuntime.stop();
  jest.setSystemTime(Date.now() + closedForMs);
  return renderApp({ data: null, platform: currentRuntime.platform });
};

/** Moves the clock by durationMs, which may be negative, and delivers one tick. */
export const advanceClock = durationMs =>
  actAndSettle(() => {
    jest.setSystemTime(Date.now() + durationMs - TICK_MS);
    return jest.advanceTimersByTimeAsync(TICK_MS);
  });

/** Of several matches, presses the last, which belongs to the dialog or screen in front. */
export const press = (name, role = 'button') =>
  actAndSettle(() =>
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1)),
  );

export const typeText = (label, text) =>
  actAndSettle(() =>
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text),
  );

export const openTab = name => press(name, 'tab');

/** Returns the card of the appliance called `name`. */
export const getCard = name =>
  screen.getByRole('button', { name: new RegExp(`^${name}, `) });

/** Returns everything that the card of the appliance called `name` shows. */
export const getCardContent = name =>
  screen
    .getAllByTestId('summary')
    .find(card =>
      within(card).queryByRole('button', { name: new RegExp(`^${name}, `) }),
    );

export const openCard = name => press(new RegExp(`^${name}, `));

export const getTimer = () => screen.getByRole('timer');

export const typeDuration = async (hours, minutes) => {
  await typeText('Hours', String(hours));
  await typeText('Minutes', String(minutes));
};

/** From Home, starts a countdown and leaves its Session screen open. */
export const startCountdown = async (durationMin, applianceName = 'Washer') => {
  await openCard(applianceName);
  await openTab('Countdown');
  await typeDuration(0, durationMin);
  await press('Start');
};

/** Presses Back until a tab bar shows. */
export const goBackToTabs = async () => {
  while (screen.queryByRole('button', { name: 'Back' })) {
    await press('Back');
  }
};

/** Returns the pending reminders as [kind, minutes after START_MS]. */
export const getReminderMinutes = () =>
  currentRuntime.platform.fakeNotifier
    .getScheduledReminders()
    .map(({ kind, fireAt }) => [kind, (fireAt - START_MS) / 60000]);

/** From Home, opens the active session of the appliance called `name`. */
export const openSessionOf = async name => {
  await openCard(name);
  await press(/^Open timer/);
};
