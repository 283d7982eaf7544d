import fs from 'node:fs';
import {
  fillField,
  openCard,
  openPreview,
  openSessionOf,
  pressControl,
} from './preview';

const BACKUP = fs.readFileSync(`${__dirname}/../../fixtures/backup-v1.json`);

// A step is the name of a button, [name, role], or a function of the page.
const defineScene =
  (query, ...steps) =>
  async page => {
    await openPreview(page, query);
    for (const step of steps) {
      await (typeof step === 'function'
        ? step(page)
        : pressControl(page, ...[step].flat()));
    }
  };
const defineFreshScene = (...steps) =>
  defineScene('', 'Use without account', ...steps);
const defineDemoScene = (...steps) => defineScene('fixture=demo', ...steps);

const openAppliance = name => page => openCard(page, name);
const openSession = name => page => openSessionOf(page, name);
const fill = (label, text) => page => fillField(page, label, text);
const chooseBackup = buffer => async page => {
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a backup file');
  await (
    await chooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
};

const exhaustStorageQuota = page =>
  page.evaluate(() => {
    window.IDBObjectStore.prototype.put = () => {
      throw new window.DOMException('The disk is full', 'QuotaExceededError');
    };
  });
const waitForText = text => page => page.getByText(text).waitFor();

const HISTORY = ['History', 'tab'];
const STATISTICS = ['Statistics', 'tab'];
const SETTINGS = ['Settings', 'tab'];
const COUNTDOWN = ['Countdown', 'tab'];
const CONFIRM_MEASURE = ['Stop Bedroom AC', 'Confirm Bedroom AC done'];
const LONG_NAME = 'Washing machine in the laundry room left';

/** Every screen and state that needs no account, by name. Each brings a new page there. */
export const DEVICE_SCENES = {
  welcome: defineScene(''),
  recovery: defineScene('fixture=corrupt'),
  'home-empty': defineFreshScene(),
  home: defineDemoScene(),
  'home-long-text': defineScene('fixture=longText'),
  'home-switcher': defineDemoScene(/switch household/),
  'home-reorder': defineDemoScene('Reorder'),
  'home-undo-and-offer': defineDemoScene(...CONFIRM_MEASURE),
  'home-save-failed': defineDemoScene(
    exhaustStorageQuota,
    'Pause Washer',
    waitForText(/not saved yet/),
  ),
  'appliance-add': defineDemoScene('Add appliance'),
  'appliance-add-error': defineDemoScene(
    'Add appliance',
    ['Custom', 'radio'],
    'Save',
  ),
  'appliance-discard': defineDemoScene(
    'Add appliance',
    ['Oven', 'radio'],
    'Back',
  ),
  'appliance-delete': defineDemoScene(
    openAppliance('Dryer'),
    'Edit appliance',
    'Delete appliance',
  ),
  'appliance-suggestions': defineFreshScene(
    'Add your first appliance',
    'Save',
    openAppliance('Washer'),
  ),
  'appliance-programs': defineDemoScene(openAppliance('Dryer')),
  'appliance-countdown': defineDemoScene(openAppliance('Dryer'), COUNTDOWN),
  'appliance-countdown-error': defineDemoScene(
    openAppliance('Dryer'),
    COUNTDOWN,
    fill('Minutes', '1441'),
    'Start',
  ),
  'appliance-measure': defineDemoScene(openAppliance('Dryer'), [
    'Measure',
    'tab',
  ]),
  'appliance-backdate': defineDemoScene(
    openAppliance('Dryer'),
    'Started just now',
  ),
  'appliance-running': defineDemoScene(openAppliance('Washer')),
  'appliance-replace': defineDemoScene(openAppliance('Oven'), 'Start'),
  'program-edit': defineDemoScene(openAppliance('Dryer'), 'Edit Iron dry'),
  'program-measured': defineDemoScene(
    ...CONFIRM_MEASURE,
    'Save measured duration',
  ),
  'session-running': defineDemoScene(openSession('Washer')),
  'session-paused': defineDemoScene(openSession('Cooker')),
  'session-measuring': defineDemoScene(openSession('Bedroom AC')),
  'session-stopped': defineDemoScene(openSession('Bedroom AC'), 'Stop'),
  'session-finished': defineDemoScene(
    openSession('Washer'),
    'Started 12:52',
    fill('Minutes', '45'),
    'Done',
  ),
  'session-overdue': defineDemoScene(openSession('Oven')),
  'session-long-text': defineScene('fixture=longText', openSession(LONG_NAME)),
  'session-permission': defineScene(
    'fixture=demo&permission=denied',
    openSession('Washer'),
  ),
  'session-time-left': defineDemoScene(openSession('Washer'), 'Set time left'),
  'session-note': defineDemoScene(openSession('Washer'), 'Add note'),
  'history-empty': defineFreshScene(HISTORY),
  history: defineDemoScene(HISTORY),
  'history-row': defineDemoScene(
    ...CONFIRM_MEASURE,
    'Not now',
    HISTORY,
    /^Bedroom AC · Measure/,
  ),
  'statistics-empty': defineFreshScene(STATISTICS),
  statistics: defineDemoScene(STATISTICS),
  'statistics-long-text': defineScene('fixture=longText', STATISTICS),
  settings: defineDemoScene(SETTINGS),
  language: defineDemoScene(SETTINGS, /^Language/),
  households: defineDemoScene(SETTINGS, /^Households/),
  household: defineDemoScene(SETTINGS, /^Households/, /^Maple Street, Current/),
  backup: defineDemoScene(SETTINGS, 'Backup and restore'),
  'backup-preview': defineDemoScene(
    SETTINGS,
    'Backup and restore',
    chooseBackup(BACKUP),
  ),
  'backup-error': defineDemoScene(
    SETTINGS,
    'Backup and restore',
    chooseBackup(BACKUP.subarray(0, 99)),
  ),
};
