import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { buildAppliance, buildSession } from '../support/builders';
import {
  actAndSettle,
  getCard,
  openSessionOf,
  openTab,
  press,
  renderApp,
  resizeWindow,
  typeText,
} from '../support/renderApp';

// iOS has no such button, so both Jest projects use Android's module.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

let hasExited;

const pressHardwareBack = () =>
  actAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));

describe.each([
  ['one pane', 390],
  ['two panes', 840],
])("Android's Back in %s", (layoutName, width) => {
  beforeEach(async () => {
    hasExited = false;
    jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {
      hasExited = true;
    });
    await renderApp({
      data: { appliances: [buildAppliance()], sessions: [buildSession()] },
    });
    await resizeWindow(width);
  });

  test('leads from a session to its appliance, to Home, and out of the app', async () => {
    await openSessionOf('Washer');

    await pressHardwareBack();
    expect(screen.queryByRole('timer')).toBeNull();
    expect(screen.getByText('Start timer')).toBeOnTheScreen();

    await pressHardwareBack();
    expect(screen.queryByText('Start timer')).toBeNull();
    expect(hasExited).toBe(false);

    await pressHardwareBack();
    expect(hasExited).toBe(true);
  });

  test('leads from a screen of Settings to Settings, then Home', async () => {
    await openTab('Settings');
    await press(/^Language/);

    await pressHardwareBack();
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();

    await pressHardwareBack();
    expect(getCard('Washer')).toBeOnTheScreen();
    expect(hasExited).toBe(false);
  });

  test('closes the screen over a session and keeps the session', async () => {
    await openSessionOf('Washer');
    await press('Share link');

    await pressHardwareBack();

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('asks before it discards the edits of a form', async () => {
    await press('Add appliance');
    await typeText('Name', 'Upst');

    await pressHardwareBack();
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Upst');
  });
});
