import { expect, test } from '@playwright/test';
import { MINUTE_MS, SECOND_MS } from '../support/builders';
import {
  addFirstWasher,
  fillField,
  getButton,
  getReminderKinds,
  openCard,
  openPreview,
  pressControl,
  startCountdown,
} from './support/preview';

// Checks 8 and 9 are in shareLink.spec.js, and 10 is in account.spec.js.

const getBanner = page =>
  page.getByRole('complementary', { name: 'Notifications' });

test('acceptance 1: the first appliance appears as Idle, also after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'Use without account');

  await pressControl(page, 'Add your first appliance');
  await fillField(page, 'Name', 'Washer 1');
  await pressControl(page, 'Save');

  await expect(getButton(page, 'Washer 1, Idle')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Washer 1, Idle')).toBeVisible();
});

test.describe('with one washer', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await pressControl(page, 'Use without account');
    await addFirstWasher(page);
  });

  test('acceptance 2: a 20-minute countdown reminds at 10, 15 and 20 minutes', async ({
    page,
  }) => {
    await startCountdown(page, 'Washer', 20);

    await page.clock.fastForward(10 * MINUTE_MS);
    await expect(getBanner(page)).toContainText('Halfway there');
    await page.clock.fastForward(5 * MINUTE_MS);
    await expect(getBanner(page)).toContainText('About five minutes left');
    await page.clock.fastForward(5 * MINUTE_MS);
    await expect(getBanner(page)).toContainText('It should be done now');
    await expect(page.getByRole('timer')).toContainText(
      'Awaiting confirmation',
    );
  });

  test('acceptance 3: an 8-minute countdown has no five-minute reminder', async ({
    page,
  }) => {
    await startCountdown(page, 'Washer', 8);

    await expect.poll(() => getReminderKinds(page)).toEqual(['half', 'finish']);
  });

  test('acceptance 4: a 5-minute pause moves the finish 5 minutes later', async ({
    page,
  }) => {
    await startCountdown(page, 'Washer', 30);
    await page.clock.fastForward(10 * MINUTE_MS);
    await expect(page.getByText('Ends 14:30', { exact: true })).toBeVisible();

    await pressControl(page, 'Pause');
    await page.clock.fastForward(5 * MINUTE_MS);
    await pressControl(page, 'Resume');

    await expect(page.getByText('Ends 14:35', { exact: true })).toBeVisible();
  });

  test('acceptance 5: a confirmed session is in History and Statistics', async ({
    page,
  }) => {
    await startCountdown(page, 'Washer', 20);
    await pressControl(page, 'Back');
    await pressControl(page, 'Back');
    await page.clock.fastForward(21 * MINUTE_MS);

    await pressControl(page, 'Confirm Washer done');

    await pressControl(page, 'History', 'tab');
    await expect(
      getButton(page, /^Washer · Countdown, .* Completed, 20 min$/),
    ).toBeVisible();
    await pressControl(page, 'Statistics', 'tab');
    await expect(
      page.getByRole('img', { name: 'Washer: 1 session' }),
    ).toBeVisible();
  });

  test('acceptance 7: an appliance with reminders off schedules none', async ({
    page,
  }) => {
    await openCard(page, 'Washer');
    await pressControl(page, 'Edit appliance');
    await pressControl(page, 'Reminders', 'switch');
    await pressControl(page, 'Save');

    await startCountdown(page, 'Washer', 20);

    await expect(page.getByText('No reminders for this timer')).toBeVisible();
    expect(await getReminderKinds(page)).toEqual([]);
  });

  test('acceptance 11: offline, the timer runs and its reminders fire', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);

    await startCountdown(page, 'Washer', 20);
    await page.clock.fastForward(10 * MINUTE_MS);

    await expect(page.getByRole('timer')).toHaveAccessibleName(
      'Running · 10 minutes left',
    );
    await expect(getBanner(page)).toContainText('Halfway there');
  });
});

test('acceptance 6: a measurement of 47:40 is saved as 48 minutes', async ({
  page,
}) => {
  await openPreview(page, 'fixture=demo');
  await openCard(page, 'Dryer');
  await pressControl(page, 'Bedding, Unknown', 'radio');
  await pressControl(page, 'Start');
  await page.clock.fastForward(47 * MINUTE_MS + 40 * SECOND_MS);

  await pressControl(page, 'Stop');
  await pressControl(page, 'Confirm done');
  await pressControl(page, 'Save measured duration');
  await pressControl(page, 'Save');

  await expect(
    page.getByRole('radio', { name: 'Bedding, 48 min' }),
  ).toBeVisible();
});

test.describe('with the device in Polish', () => {
  test.use({ locale: 'pl-PL' });

  test('acceptance 12: the interface is in Polish', async ({ page }) => {
    await openPreview(page, 'fixture=demo');

    await expect(page.getByRole('tab', { name: 'Ustawienia' })).toBeVisible();
  });
});
