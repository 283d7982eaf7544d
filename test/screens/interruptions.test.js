import { screen } from '@testing-library/react-native';
import { deleteAppliance } from '../../services/applianceService';
import { removeHouseholds } from '../../services/householdService';
import { confirmSession, deleteSession } from '../../services/sessionService';
import { startSession } from '../../services/startService';
import { selectAppliances } from '../../store/selectors';
import {
  buildAppliance,
  buildCompletedSession,
  buildHousehold,
  buildSession,
  HOUR_MS,
  MINUTE_MS,
  START_MS,
} from '../support/builders';
import {
  actAndSettle,
  advanceClock,
  getCard,
  getTimer,
  openCard,
  openSessionOf,
  openTab,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

const FORM_CLOSED_MESSAGE = 'What you were editing is no longer available';

const CABIN_OVEN = buildAppliance({
  id: 'oven',
  householdId: 'cabin',
  name: 'Oven',
});
const COMPLETED_SESSION = buildCompletedSession({
  id: 'completed',
  startedAt: START_MS - 2 * HOUR_MS,
});

let store, platform;

const dispatchAction = action => actAndSettle(() => store.dispatch(action));

const getApplianceNames = householdId =>
  selectAppliances(store.getState(), householdId).map(({ name }) => name);

const pressOvenNotification = () =>
  actAndSettle(() =>
    platform.fakeNotifier.pressNotification({ sessionId: 'session' }, 'open'),
  );

beforeEach(async () => {
  ({ store, platform } = await renderApp({
    data: {
      households: [
        buildHousehold(),
        buildHousehold({ id: 'cabin', name: 'Cabin', createdAt: START_MS + 1 }),
      ],
      appliances: [buildAppliance(), CABIN_OVEN],
      sessions: [COMPLETED_SESSION, buildSession({ appliance: CABIN_OVEN })],
    },
  }));
});

describe("pressing another household's notification", () => {
  const interruptNewAppliance = async () => {
    await press('Add appliance');
    await typeText('Name', 'Upstairs');
    await pressOvenNotification();
  };

  test('opens the session once the edits of a form are discarded', async () => {
    await interruptNewAppliance();

    await press('Discard');

    expect(getTimer()).toBeOnTheScreen();
  });

  test('leaves a new appliance in the household that its form was opened for', async () => {
    await interruptNewAppliance();

    await press('Keep editing');
    await press('Save');

    expect(getApplianceNames('home')).toEqual(['Washer', 'Upstairs']);
    expect(getCard('Upstairs')).toBeOnTheScreen();
  });

  test.each([
    [/switch household/, 'Switch household'],
    [/^Washer · Countdown/, 'Delete session'],
  ])(
    'closes the dialog opened by %s, which would cover the session',
    async (buttonName, dialogText) => {
      await openTab('History');
      await press(buttonName);

      await pressOvenNotification();

      expect(
        screen.queryByText(dialogText, { includeHiddenElements: true }),
      ).toBeNull();
    },
  );
});

describe('a change from another device', () => {
  test.each(['Edit appliance', 'Add program'])(
    'closes the form behind "%s" when it deletes the appliance',
    async buttonName => {
      await openCard('Washer');
      await openTab('Program');
      await press(buttonName);
      await typeText('Name', 'Edited');

      await dispatchAction(deleteAppliance('washer'));

      expect(screen.queryByLabelText('Name')).toBeNull();
      expect(screen.getByText(FORM_CLOSED_MESSAGE)).toBeOnTheScreen();
    },
  );

  test('closes the form of a new appliance when it removes the household', async () => {
    await press('Add appliance');

    await dispatchAction(removeHouseholds(['home']));

    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.getByText(FORM_CLOSED_MESSAGE)).toBeOnTheScreen();
  });

  test('closes the dialog of a history row when it deletes the row', async () => {
    await openTab('History');
    await press(/^Washer · Countdown/);

    await dispatchAction(deleteSession(COMPLETED_SESSION));

    expect(screen.queryByText('Delete session')).toBeNull();
  });

  test('returns from a session and its dialog to the appliance when it confirms the session', async () => {
    await pressOvenNotification();
    await advanceClock(61 * MINUTE_MS);
    await press('Set time left');

    await dispatchAction(confirmSession('session'));

    expect(screen.queryByText('Set time left')).toBeNull();
    expect(screen.getByText('Start timer')).toBeOnTheScreen();
  });

  test('returns from a session to Home when it removes the household', async () => {
    await dispatchAction(startSession({ applianceId: 'washer' }));
    await openSessionOf('Washer');

    await dispatchAction(removeHouseholds(['home']));

    expect(getCard('Oven')).toBeOnTheScreen();
  });

  test('keeps the duration being typed when it starts a different timer', async () => {
    await openCard('Washer');
    await typeText('Minutes', '17');

    await dispatchAction(
      startSession({ applianceId: 'washer', durationMin: 180 }),
    );

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1');
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('17');
  });
});

test('deleting an appliance in its form reports no interruption', async () => {
  await openCard('Washer');
  await press('Edit appliance');

  await press('Delete appliance');
  await press('Delete');

  expect(screen.getByText('Add your first appliance')).toBeOnTheScreen();
  expect(screen.queryByText(FORM_CLOSED_MESSAGE)).toBeNull();
});
