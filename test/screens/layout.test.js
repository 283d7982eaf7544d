import { screen } from '@testing-library/react-native';
import {
  buildAppliance,
  buildProgram,
  buildSession,
} from '../support/builders';
import {
  getCard,
  getTimer,
  openCard,
  openSessionOf,
  openTab,
  press,
  renderApp,
  resizeWindow,
  typeText,
} from '../support/renderApp';

const PLACEHOLDER = 'Choose an appliance to see its timer here.';

const unfoldAndFold = async () => {
  await resizeWindow(840);
  await resizeWindow(390);
};

const renderRunningWasher = () =>
  renderApp({
    data: { appliances: [buildAppliance()], sessions: [buildSession()] },
  });

test.each([
  [679, 900, 0],
  [680, 900, 1],
  [844, 390, 0],
])(
  'a window of %i × %i has %i secondary panes',
  async (width, height, expectedCount) => {
    await renderApp();

    await resizeWindow(width, height);

    expect(screen.queryAllByText(PLACEHOLDER)).toHaveLength(expectedCount);
  },
);

test('resizing 390 → 840 → 390 keeps the tab and duration being chosen', async () => {
  await renderApp();
  await openCard('Washer');
  await openTab('Countdown');
  await typeText('Hours', '2');

  await resizeWindow(840);
  await typeText('Minutes', '17');
  await resizeWindow(390);

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('17');
});

test('folding keeps the chosen program', async () => {
  await renderApp({
    data: {
      appliances: [buildAppliance()],
      programs: [buildProgram(), buildProgram({ id: 'wool', name: 'Wool' })],
    },
  });
  await openCard('Washer');
  await press(/^Wool/, 'radio');

  await unfoldAndFold();

  expect(screen.getByRole('radio', { name: /^Wool/ })).toBeChecked();
});

test('folding keeps a half-filled form', async () => {
  await renderApp();
  await press('Add appliance');
  await typeText('Name', 'Upst');

  await unfoldAndFold();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Upst');
});

test('folding keeps an open dialog and its text', async () => {
  await renderRunningWasher();
  await openSessionOf('Washer');
  await press('Add note');
  await typeText('Note', 'Tow');

  await unfoldAndFold();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tow');
});

test('folding keeps a dialog of Home open', async () => {
  await renderApp();
  await press(/switch household/);

  await unfoldAndFold();

  expect(screen.getByText('Switch household')).toBeOnTheScreen();
});

test('a household without appliances has no secondary pane', async () => {
  await renderApp({ data: { appliances: [] } });

  await resizeWindow(840);

  expect(screen.getByText('Add your first appliance')).toBeOnTheScreen();
  expect(screen.queryByText(PLACEHOLDER)).toBeNull();
});

test('unfolding shows the open session beside the appliances', async () => {
  await renderRunningWasher();
  await openSessionOf('Washer');

  await resizeWindow(840);

  expect(getTimer()).toBeOnTheScreen();
  expect(getCard('Washer')).toBeOnTheScreen();
});

test('after folding, Back leads from the session to its appliance, then Home', async () => {
  await renderRunningWasher();
  await resizeWindow(840);
  await openSessionOf('Washer');
  await resizeWindow(390);

  await press('Back');
  expect(screen.getByText('Start timer')).toBeOnTheScreen();
  await press('Back');

  expect(getCard('Washer')).toBeOnTheScreen();
});

test('in two panes, another card replaces the open session', async () => {
  await renderApp({
    data: {
      appliances: [
        buildAppliance(),
        buildAppliance({ id: 'oven', name: 'Oven' }),
      ],
      sessions: [buildSession()],
    },
  });
  await resizeWindow(840);
  await openSessionOf('Washer');

  await openCard('Oven');

  expect(screen.getByRole('heading', { name: 'Oven' })).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('the chosen theme is handed to the system', async () => {
  const { platform } = await renderApp();
  await openTab('Settings');

  await press('Dark', 'radio');

  expect(platform.device.colorScheme).toBe('dark');
});
