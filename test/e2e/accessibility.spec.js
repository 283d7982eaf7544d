import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import {
  setDeviceLanguage,
  setFontScale,
  waitForLayout,
} from './support/deviceSettings';
import { findClippedText, findSmallTouchTargets } from './support/layoutChecks';
import { SCENES } from './support/scenes';

const findAxeViolations = async page => {
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 160)}`),
  );
};

// axe skips what is scrolled out of view, so the window is taller than any screen.
test.use({ reducedMotion: 'reduce', viewport: { width: 390, height: 1500 } });

Object.entries(SCENES).forEach(([name, openScene]) => {
  test(`${name} is accessible`, async ({ page, browser }) => {
    await openScene(page, browser);
    await page.evaluate(axe.source);

    for (const colorScheme of ['light', 'dark']) {
      await test.step(`axe reports no violation in ${colorScheme}`, async () => {
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page);
        expect.soft(await findAxeViolations(page)).toEqual([]);
      });
    }
    await test.step('touch targets are at least 44 dp', async () => {
      expect.soft(await page.evaluate(findSmallTouchTargets)).toEqual([]);
    });
    await test.step('no text is clipped at 320 dp, in German, at font scale 2', async () => {
      await page.setViewportSize({ width: 320, height: 568 });
      await setDeviceLanguage(page, 'de-DE');
      await setFontScale(page, 2);
      expect.soft(await page.evaluate(findClippedText)).toEqual([]);
    });
  });
});
