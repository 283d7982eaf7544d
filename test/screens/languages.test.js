import { screen } from '@testing-library/react-native';
import { LANGUAGE_CODES } from '../../i18n/languages';
import { STATE_KEY } from '../../store/storedState';
import { createFakePlatform } from '../fakes/fakePlatform';
import { buildAppliance, buildSession } from '../support/builders';
import {
  actAndSettle,
  getCard,
  goBackToTabs,
  openTab,
  press,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const RUNNING_WASHER = {
  appliances: [buildAppliance()],
  sessions: [buildSession()],
};

const renderWithLanguages = (languageTags, data) =>
  renderApp({ data, platform: createFakePlatform({ languageTags }) });

const changeDeviceLanguages = async ({ device }, languageTags) => {
  await actAndSettle(() => device.setForeground(false));
  device.locale = { ...device.locale, languageTags };
  await actAndSettle(() => device.setForeground(true));
};

const openLanguageScreen = async () => {
  await openTab('Settings');
  await press(/^Language/);
};

const selectLanguage = async nativeName => {
  await openLanguageScreen();
  await press(nativeName, 'radio');
};

const getTab = name => screen.getByRole('tab', { name });

test('acceptance 12: on a device set to Polish, the interface is in Polish', async () => {
  await renderWithLanguages(['pl-PL'], null);

  await press('Korzystaj bez konta');

  expect(screen.getByText('Dom')).toBeOnTheScreen();
  expect(screen.getByText('Dodaj pierwszy sprzęt')).toBeOnTheScreen();
  expect(getTab('Ustawienia')).toBeOnTheScreen();
});

test.each([
  [['de-AT'], 'Verlauf'],
  [['ar-EG'], 'History'],
  [['pt-BR', 'es-MX'], 'Historial'],
])(
  'the device languages %j label the History tab %s',
  async (languageTags, expectedLabel) => {
    await renderWithLanguages(languageTags);

    expect(getTab(expectedLabel)).toBeOnTheScreen();
  },
);

test('a device set to ar-EG shows Latin digits', async () => {
  await renderWithLanguages(['ar-EG'], RUNNING_WASHER);

  expect(getCard('Washer')).toHaveAccessibleName(/1 hour left, ends 15:00/);
});

test('a new appliance and its suggested programs are named in the language', async () => {
  await renderWithLanguages(['de-DE'], { appliances: [] });

  await press('Erstes Gerät hinzufügen');
  await press('Speichern');
  await press(/^Waschmaschine, /);

  expect(
    screen.getByRole('button', { name: /^Pflegeleicht hinzufügen/ }),
  ).toBeOnTheScreen();
});

test('the recovery screen is in the device language', async () => {
  const platform = createFakePlatform({ languageTags: ['de-DE'] });
  await platform.storage.setItem(STATE_KEY, '{"entities":');

  await renderApp({ data: null, platform });

  expect(screen.getByText('Deine Daten sind beschädigt')).toBeOnTheScreen();
});

test('the interface follows a device language that changed while the app was hidden', async () => {
  const { platform } = await renderApp();

  await changeDeviceLanguages(platform, ['fr-FR']);

  expect(getTab('Historique')).toBeOnTheScreen();
});

test('Settings lists each language in its own name', async () => {
  await renderApp();

  await openLanguageScreen();

  expect(
    screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel),
  ).toEqual([
    expect.stringMatching(/^Device language.+English$/),
    'English',
    'Deutsch',
    'Español',
    'Français',
    'Italiano',
    'Polski',
    'Română',
    'हिन्दी',
    '日本語',
  ]);
});

test('a language chosen in Settings applies at once', async () => {
  await renderApp();

  await selectLanguage('日本語');

  expect(screen.getByText('端末の言語')).toBeOnTheScreen();
});

test('a chosen language overrides a later change of the device language', async () => {
  const { platform } = await renderApp();
  await selectLanguage('English');
  await goBackToTabs();

  await changeDeviceLanguages(platform, ['fr-FR']);

  expect(getTab('History')).toBeOnTheScreen();
});

test('a chosen language survives a relaunch', async () => {
  await renderApp();
  await selectLanguage('Italiano');

  await relaunchApp();

  expect(getTab('Cronologia')).toBeOnTheScreen();
});

test('"Device language" removes the override', async () => {
  await renderApp();
  await selectLanguage('Deutsch');

  await press(/^Gerätesprache/, 'radio');

  expect(screen.getByText('Device language')).toBeOnTheScreen();
});

describe('after a language change, pending reminders', () => {
  let notifications;

  beforeEach(async () => {
    const { platform } = await renderApp({ data: RUNNING_WASHER });
    await selectLanguage('Deutsch');
    notifications = platform.fakeNotifier.getScheduledNotifications();
  });

  test('are worded in the new language', () => {
    expect(notifications.map(({ body }) => body)).toEqual([
      'Halbzeit. Voraussichtliches Ende: 15:00.',
      'Noch etwa fünf Minuten. Voraussichtliches Ende: 15:00.',
      'Sollte jetzt fertig sein (15:00).',
    ]);
  });

  test('name their channel in the new language', () => {
    expect(notifications.map(({ channelName }) => channelName)).toEqual(
      Array(3).fill('Timer-Erinnerungen'),
    );
  });
});

test.each([
  ['the device language', {}, 'pl'],
  ['the chosen language', { language: 'ja' }, 'ja'],
])(
  'a launch loads only %s',
  async (_description, settings, expectedLanguage) => {
    const { i18n } = await renderWithLanguages(['pl-PL'], { settings });

    const loadedLanguages = LANGUAGE_CODES.filter(language =>
      i18n.hasResourceBundle(language, 'translation'),
    );

    expect(loadedLanguages).toEqual([expectedLanguage]);
  },
);
