import path from 'node:path';
import { scaleText } from './scaleText';
import { FONT_SCALE, OUTPUT_DIRECTORY } from './settings';

/** Runs in the page. Resolves when fonts and images have loaded and the DOM has stopped changing. */
export async function waitUntilRendered() {
  const requiredIdleFrameCount = 6;
  // A spinner never stops changing.
  const maxFrameCount = 90;

  let idleFrameCount = 0;
  const observer = new MutationObserver(() => {
    idleFrameCount = 0;
  });
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });

  for (
    let index = 0;
    index < maxFrameCount && idleFrameCount < requiredIdleFrameCount;
    index++
  ) {
    await new Promise(requestAnimationFrame);
    idleFrameCount++;
  }
  observer.disconnect();
  await document.fonts.ready;
  await Promise.allSettled([...document.images].map(image => image.decode()));
}

export const getScreenshotPath = fileName =>
  path.join(OUTPUT_DIRECTORY, 'screenshots', fileName);

/** Resolves with a PNG of the rendered screen, and writes it to `filePath` if that is given. */
export async function takeScreenshot(page, filePath) {
  await page.evaluate(waitUntilRendered);
  if (FONT_SCALE !== 1) {
    await page.evaluate(scaleText, FONT_SCALE);
    await page.evaluate(waitUntilRendered);
  }
  return page.screenshot({ path: filePath, animations: 'disabled' });
}

/** Writes `<name>-dark.png` and `<name>-light.png`. Assert that the state is visible first. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await takeScreenshot(page, getScreenshotPath(`${name}-${colorScheme}.png`));
  }
}
