import { expect, test } from '@playwright/test';
import {
  createEmail,
  createUser,
  readSignInCode,
} from '../backend/support/emulators';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last();

const getCard = page => page.getByRole('button', { name: /^Washer, / });

// The app ignores a second tap on the same spot, which a test can make faster than a person.
const press = (page, name) => getButton(page, name).press('Enter');

const openHouseholds = async page => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await press(page, /^Households/);
};

const signInWithPassword = async (page, { email, password }) => {
  await page.goto('/');
  await press(page, 'Sign in');
  await press(page, 'Use a password instead');
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Sign in');
};

const signInWithCode = async (page, email) => {
  await page.goto('/');
  await press(page, 'Sign in');
  await page.getByLabel('Email address').fill(email);
  await press(page, 'Email me a code');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await press(page, 'Sign in');
};

/** Adds a washer, shares the household and resolves to its invite code. */
const shareHousehold = async page => {
  await press(page, 'Add your first appliance');
  await page.getByRole('radio', { name: 'Washer', exact: true }).click();
  await press(page, 'Save');
  await openHouseholds(page);
  await press(page, /^Home, Current/);
  await press(page, 'Share household');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana');
  await press(page, 'Share');
  await press(page, 'Create invite code');
  return page.getByText(/^\w{4}-\w{4}$/).textContent();
};

const returnHome = async page => {
  await press(page, 'Back');
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();
};

const startCountdown = async page => {
  await getCard(page).press('Enter');
  await page.getByRole('tab', { name: 'Countdown' }).click();
  await press(page, 'Start');
};

test('acceptance 10: B joins by invite and starts a session, which A sees and confirms', async ({
  page: pageA,
  browser,
}) => {
  const pageB = await (await browser.newContext()).newPage();
  await signInWithPassword(pageA, await createUser());
  const code = await shareHousehold(pageA);
  await returnHome(pageA);

  await signInWithCode(pageB, createEmail());
  await openHouseholds(pageB);
  await press(pageB, 'Join a household');
  await pageB.getByLabel('Invite code').fill(code.toLowerCase());
  await pageB.getByLabel('Your name').fill('Ben');
  await press(pageB, 'Join');
  await expect(getCard(pageB)).toHaveAccessibleName('Washer, Idle');
  await expect(pageB.getByText('Syncing…')).toBeHidden();
  await startCountdown(pageB);

  await expect(getCard(pageA)).toHaveAccessibleName(/Running.*by Ben/);
  await press(pageA, 'Open the timer on Washer');
  await press(pageA, 'Confirm done');
  await expect(pageA.getByText('Is it already done?')).toBeVisible();
  await press(pageA, 'Confirm done');

  await expect(getButton(pageB, 'Pause')).toBeHidden();
  await press(pageB, 'Back');
  await pageB.getByRole('tab', { name: 'History' }).click();
  await expect(getButton(pageB, /Washer.*Completed/)).toBeVisible();
  await pageB.context().close();
});

test('a timer started offline is synchronized when the connection returns', async ({
  page,
  context,
}) => {
  await signInWithPassword(page, await createUser());
  await shareHousehold(page);
  await page.reload();
  await expect(getCard(page)).toBeVisible();
  await page.waitForResponse(/Firestore\/Listen/);

  await context.setOffline(true);
  await startCountdown(page);
  await press(page, 'Back');
  await press(page, 'Back');
  await expect(page.getByText(/^Offline. 1 change is waiting/)).toBeVisible();
  await context.setOffline(false);

  await openHouseholds(page);
  await press(page, /^Home, Current/);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
});

test('signed out, the app makes no request to another host', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto('/?fixture=demo');
  await openHouseholds(page);
  await press(page, /, Current/);
  await expect(getButton(page, 'Sign in to share')).toBeVisible();

  expect([...origins]).toEqual([baseURL]);
});
