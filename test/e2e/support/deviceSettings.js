import { expect } from '@playwright/test';

/** Changes the device language under a running preview. */
export const setDeviceLanguage = async (page, languageTag) => {
  await page.evaluate(tag => {
    Object.defineProperty(navigator, 'languages', {
      value: [tag],
      configurable: true,
    });
    window.dispatchEvent(new Event('languagechange'));
  }, languageTag);
  await expect(page.locator('html')).toHaveAttribute(
    'lang',
    languageTag.split('-')[0],
  );
};

/** A phone scales text itself and a browser does not, so this applies each Text's own scaling props. */
const scaleTextElements = fontScale => {
  const getMaxScale = element => {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    let fiber = element[fiberKey].return;
    while (fiber && typeof fiber.type !== 'string') {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) {
        return 1;
      }
      if (props?.maxFontSizeMultiplier) {
        return props.maxFontSizeMultiplier;
      }
      fiber = fiber.return;
    }
    return Infinity;
  };
  document.querySelectorAll('[dir="auto"]').forEach(element => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  });
};

export const waitForLayout = page => page.waitForTimeout(300);

/** Enlarges the text that is on the page now. Call it once, as the last change to the page. */
export const setFontScale = async (page, fontScale) => {
  await page.evaluate(scale => {
    document.documentElement.dataset.fontScale = scale;
    window.dispatchEvent(new Event('languagechange'));
  }, fontScale);
  await waitForLayout(page);
  await page.evaluate(scaleTextElements, fontScale);
  await waitForLayout(page);
};
