import { expect, test } from '@playwright/test';
import { createEmail } from '../backend/support/emulators';
import {
  joinHousehold,
  openHousehold,
  returnHome,
  shareHousehold,
  signInAsNewUser,
  signInWithCode,
} from './support/accountSteps';
import {
  getButton,
  getCard,
  pressButtons,
  pressControl,
  startCountdown,
} from './support/preview';

const expectSynced = page =>
  expect(page.getByText('Synced', { exact: true })).toBeVisible();

test('acceptance 10: B joins by invite and starts a session, which A sees and confirms', async ({
  page: pageA,
  browser,
}) => {
  const pageB = await (await browser.newContext()).newPage();
  await signInAsNewUser(pageA);
  const code = await shareHousehold(pageA);
  await returnHome(pageA);

  await signInWithCode(pageB, createEmail());
  await joinHousehold(pageB, code.toLowerCase());
  await expect(getCard(pageB, 'Washer')).toHaveAccessibleName('Washer, Idle');
  await expect(pageB.getByText('Syncing…')).toBeHidden();
  await startCountdown(pageB, 'Washer', 30);

  await expect(getCard(pageA, 'Washer')).toHaveAccessibleName(
    /Running.*by Ben/,
  );
  await pressButtons(pageA, 'Open the timer on Washer', 'Confirm done');
  await expect(pageA.getByText('Is it already done?')).toBeVisible();
  await pressControl(pageA, 'Confirm done');

  await expect(getButton(pageB, 'Pause')).toBeHidden();
  await pressControl(pageB, 'Back');
  await pressControl(pageB, 'History', 'tab');
  await expect(getButton(pageB, /Washer.*Completed/)).toBeVisible();
  await pageB.context().close();
});

test('after a relaunch, a timer started offline is synchronized when the connection returns', async ({
  page,
  context,
}) => {
  await signInAsNewUser(page);
  await shareHousehold(page);
  await page.reload();
  await openHousehold(page);
  await expectSynced(page);
  await returnHome(page);

  await context.setOffline(true);
  await startCountdown(page, 'Washer', 30);
  await pressButtons(page, 'Back', 'Back');
  await expect(page.getByText(/^Offline. 1 change is waiting/)).toBeVisible();
  await context.setOffline(false);

  await openHousehold(page);
  await expectSynced(page);
});

test('signed out, the app makes no request to another host', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto('/?fixture=demo');
  await openHousehold(page);
  await expect(getButton(page, 'Sign in to share')).toBeVisible();

  expect([...origins]).toEqual([baseURL]);
});
