import { screen } from '@testing-library/react-native';
import {
  buildAppliance,
  buildCompletedSession,
  buildHousehold,
  DAY_MS,
  START_MS,
} from '../support/builders';
import {
  getCard,
  goBackToTabs,
  openTab,
  press,
  renderApp,
} from '../support/renderApp';

const openBackupScreen = async data => {
  const runtime = await renderApp({ data });
  await openTab('Settings');
  await press('Backup and restore');
  return runtime;
};

const chooseFile = ({ platform }, text, sizeBytes = text.length) => {
  platform.device.pickedFile = { sizeBytes, readText: async () => text };
  return press('Choose a backup file');
};

let sourceRuntime;
let backupText;

beforeEach(async () => {
  sourceRuntime = await openBackupScreen({
    households: [buildHousehold({ name: 'Flat' })],
    appliances: [buildAppliance()],
    sessions: [buildCompletedSession({ startedAt: START_MS - DAY_MS })],
  });
  await press('Save a backup');
  backupText = sourceRuntime.platform.device.savedFiles[0].text;
});

describe('on another device', () => {
  let runtime;
  beforeEach(async () => {
    screen.unmount();
    runtime = await openBackupScreen({
      households: [buildHousehold({ id: 'other' })],
    });
  });

  test('previews what it will add, and adds nothing yet', async () => {
    await chooseFile(runtime, backupText);

    expect(
      screen.getByText('1 appliance · 1 session · Will be added'),
    ).toBeOnTheScreen();
    expect(runtime.store.getState().entities.appliances).toEqual({});
  });

  test('restores the appliances and their history', async () => {
    await chooseFile(runtime, backupText);

    await press('Restore');

    await goBackToTabs();
    await openTab('Home');
    expect(getCard('Washer')).toHaveAccessibleName(
      'Washer, Idle, Countdown, 1 h',
    );
    await openTab('History');
    expect(screen.getByText('Washer · Countdown')).toBeOnTheScreen();
  });
});

test('skips a household that is already on the device', async () => {
  await chooseFile(sourceRuntime, backupText);

  expect(screen.getByRole('radio', { name: 'Skip' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('adds such a household as a copy when the user chooses that', async () => {
  await chooseFile(sourceRuntime, backupText);

  await press('Add as a copy', 'radio');
  await press('Restore');

  const { appliances, households } = sourceRuntime.store.getState().entities;
  expect(Object.values(households).map(({ name }) => name)).toEqual([
    'Flat',
    'Flat (copy)',
  ]);
  expect(Object.keys(appliances)).toHaveLength(2);
});

test.each([
  ['truncated', text => text.slice(0, -40), /^The file is incomplete/],
  [
    'foreign',
    () => '{"name":"package"}',
    /^This is not an Appliance Timer backup/,
  ],
  [
    'newer',
    text => text.replace('"version":1', '"version":2'),
    /made by a newer version/,
  ],
  [
    'damaged',
    text => text.replace('"completed"', '"done"'),
    /missing or invalid entries/,
  ],
])(
  'a %s file gets a message and changes nothing',
  async (name, changeText, expectedMessage) => {
    const expectedEntries = sourceRuntime.platform.storage.getEntries();

    await chooseFile(sourceRuntime, changeText(backupText));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(sourceRuntime.platform.storage.getEntries()).toEqual(
      expectedEntries,
    );
  },
);

test('a file over 50 MB is refused', async () => {
  await chooseFile(sourceRuntime, backupText, 50000001);

  expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
});
