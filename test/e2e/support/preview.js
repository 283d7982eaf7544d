import { START_MS } from '../../support/builders';

// Of several matches, the last belongs to the dialog or screen in front.
const findLast = (page, role, name) =>
  page
    .locator('body > :not(#notifications)')
    .getByRole(role, { name, exact: true })
    .last();

export const getButton = (page, name) => findLast(page, 'button', name);

export const getCard = (page, name) =>
  getButton(page, new RegExp(`^${name}, `));

/** Opens the preview with its clock at START_MS, from where it runs on. */
export const openPreview = async (page, query = '') => {
  await page.clock.install({ time: START_MS });
  await page.goto(`/?${query}`);
  await page.getByRole('button').first().waitFor();
};

/** Presses with the keyboard, which the guard against double taps never ignores. */
export const pressControl = async (page, name, role = 'button') => {
  const control = findLast(page, role, name);
  await (role === 'button' ? control.press('Enter') : control.click());
};

export const pressButtons = async (page, ...names) => {
  for (const name of names) {
    await pressControl(page, name);
  }
};

export const addFirstWasher = page =>
  pressButtons(page, 'Add your first appliance', 'Save');

export const fillField = (page, label, text) =>
  findLast(page, 'textbox', label).fill(text);

export const openCard = (page, name) =>
  pressControl(page, new RegExp(`^${name}, `));

export const openSessionOf = async (page, name) => {
  await openCard(page, name);
  await pressControl(page, /^Open timer/);
};

export const startCountdown = async (page, applianceName, durationMin) => {
  await openCard(page, applianceName);
  await pressControl(page, 'Countdown', 'tab');
  await fillField(page, 'Minutes', String(durationMin));
  await pressControl(page, 'Start');
};

export const getReminderKinds = page =>
  page.evaluate(() =>
    window.fakeNotifier.getScheduledReminders().map(({ kind }) => kind),
  );
