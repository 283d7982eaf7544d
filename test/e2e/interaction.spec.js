import { expect, test } from '@playwright/test';
import { setDeviceLanguage, setFontScale } from './support/deviceSettings';
import {
  fillField,
  getButton,
  getCard,
  openCard,
  openPreview,
  openSessionOf,
  pressControl,
} from './support/preview';

const LEFT_WASHER = 'Washing machine in the laundry room left';
const BACK_WASHER = 'Washing machine in the laundry room back';

const isTextComplete = locator =>
  locator.evaluate(
    element =>
      element.scrollWidth <= element.clientWidth + 1 &&
      element.scrollHeight <= element.clientHeight + 1,
  );

test('swiping a history row reveals Delete, which removes it', async ({
  page,
}) => {
  await openPreview(page, 'fixture=demo');
  await pressControl(page, 'History', 'tab');
  const row = getButton(page, /^Oven · Bread, 10:40/);
  const { x, y, width } = await row.boundingBox();

  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + 30, { steps: 12 });
  await page.mouse.up();
  await page.getByTestId('swipe-delete').click();

  await expect(row).toHaveCount(0);
});

test('History loads older sessions as it is scrolled', async ({ page }) => {
  await openPreview(page, 'fixture=demo');
  await pressControl(page, 'History', 'tab');

  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 2000);
    await expect(
      page.getByRole('heading', { name: '13 December 2026' }),
    ).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test("a double tap on a card's Confirm does not start the appliance again", async ({
  page,
}) => {
  await openPreview(page, 'fixture=demo');
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));

  await getButton(page, 'Confirm Oven done').dblclick();

  await expect(getCard(page, 'Oven')).toHaveAccessibleName(/Idle/);
});

test('resizing 390 → 840 → 390 keeps the duration being chosen', async ({
  page,
}) => {
  await openPreview(page, 'fixture=demo');
  await openCard(page, 'Dryer');
  await pressControl(page, 'Countdown', 'tab');
  await fillField(page, 'Minutes', '17');

  await page.setViewportSize({ width: 840, height: 900 });
  await expect(getCard(page, 'Washer')).toBeVisible();
  await page.setViewportSize({ width: 390, height: 844 });

  await expect(getCard(page, 'Washer')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Minutes' })).toHaveValue(
    '17',
  );
});

test('on a small phone, a rejected Save scrolls its error into view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, 'fixture=demo');
  await pressControl(page, 'Add appliance');
  await pressControl(page, 'Custom', 'radio');

  await pressControl(page, 'Save');

  await expect(page.getByText('Enter a name.')).toBeInViewport();
});

test('in landscape, the ring stays in view beside controls that scroll', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openPreview(page, 'fixture=demo&permission=denied');

  await openSessionOf(page, 'Washer');

  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
});

test('two 40-character names that differ in the last word are complete on Home', async ({
  page,
}) => {
  await openPreview(page, 'fixture=longText');

  expect(await isTextComplete(page.getByText(LEFT_WASHER))).toBe(true);
  expect(await isTextComplete(page.getByText(BACK_WASHER))).toBe(true);
});

test('a 40-character name is complete on Session', async ({ page }) => {
  await openPreview(page, 'fixture=longText');

  await openSessionOf(page, LEFT_WASHER);

  expect(
    await isTextComplete(page.getByRole('heading', { name: LEFT_WASHER })),
  ).toBe(true);
});

test.describe('at 320 dp, font scale 2, in German, with almost 24 hours left', () => {
  test.beforeEach(async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openPreview(page, 'fixture=longText');
    await openSessionOf(page, LEFT_WASHER);
    await setDeviceLanguage(page, 'de-DE');
    await setFontScale(page, 2);
  });

  test('every digit is visible', async ({ page }) => {
    const digits = await page.getByRole('timer').getByText(/^\d$/).all();

    expect(digits).toHaveLength(6);
    for (const digit of digits) {
      await expect(digit).toBeInViewport({ ratio: 1 });
    }
  });

  test('every action is reachable', async ({ page }) => {
    const buttons = await page.getByRole('button').all();

    expect(buttons.length).toBeGreaterThanOrEqual(8);
    for (const button of buttons) {
      await button.scrollIntoViewIfNeeded();
      await expect(button).toBeInViewport({ ratio: 0.95 });
    }
  });
});

['no-preference', 'reduce'].forEach(reducedMotion => {
  test(`with reduced motion set to ${reducedMotion}, running appliances move accordingly`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openPreview(page, 'fixture=demo');

    await expect
      .poll(() => page.evaluate(() => document.getAnimations().length))
      .toBe(reducedMotion === 'reduce' ? 0 : 2);
  });
});
