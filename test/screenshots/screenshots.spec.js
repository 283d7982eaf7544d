import { test } from '@playwright/test';
import {
  setDeviceLanguage,
  setFontScale,
  waitForLayout,
} from '../e2e/support/deviceSettings';
import { SCENES } from '../e2e/support/scenes';

const SIZES = [
  [390, 844],
  [320, 568],
  [844, 390],
  [840, 900],
  [1280, 800],
];
const LANGUAGE_TAGS = [
  'ro-RO',
  'es-ES',
  'it-IT',
  'fr-FR',
  'pl-PL',
  'hi-IN',
  'ja-JP',
  'de-DE',
];

test.use({ reducedMotion: 'reduce' });

Object.entries(SCENES).forEach(([name, openScene]) => {
  test(name, async ({ page, browser }) => {
    const saveScreenshot = async variant => {
      await waitForLayout(page);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
    };
    await openScene(page, browser);
    // Scenes press with the keyboard, and a dialog takes the focus back after a blur.
    await page.addStyleTag({
      content:
        '* { outline: none !important } ::selection { background: none }',
    });

    for (const [width, height] of SIZES) {
      await page.setViewportSize({ width, height });
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(`${width}x${height}-${colorScheme}`);
      }
    }
    await page.setViewportSize({ width: 390, height: 844 });
    for (const languageTag of LANGUAGE_TAGS) {
      await setDeviceLanguage(page, languageTag);
      await saveScreenshot(`390x844-${languageTag}`);
    }
    await page.setViewportSize({ width: 320, height: 568 });
    await setFontScale(page, 2);
    await saveScreenshot('320x568-de-DE-font-scale-2');
  });
});
