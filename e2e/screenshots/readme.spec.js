import { lightColors } from '../../src/theme/colors';
import { getScreenshotPath, takeScreenshot } from '../support/captureScreen';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';
import { getButton, openTab, pressButtons } from '../support/interactions';
import { visitMainScreens } from '../support/mainScreens';
import { captureZones, getCaptureStep } from '../support/scanSteps';

const SCREEN_NAMES = ['home', 'capture', 'result', 'progress', 'compare'];
const STRIP_STYLE = `
  main { display: flex; width: max-content; gap: 14px; padding: 20px; background: ${lightColors.outlineVariant}; }
  img { width: 224px; border-radius: 24px; }
`;

async function openCrownStep(page) {
  await openTab(page, 'Home');
  await pressButtons(page, 'Start scan');
  await captureZones(page, ['hairline']);
  await expect(getCaptureStep(page, 'crown')).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
}

test('the README’s strip of five screens', async ({ context, page, phone }) => {
  test.slow();
  const screenshots = {};
  await phone.openApp(createDemoOptions());
  await visitMainScreens(page, async name => {
    screenshots[name] = await takeScreenshot(page);
  });
  await openCrownStep(page);
  screenshots.capture = await takeScreenshot(page);

  const images = SCREEN_NAMES.map(
    name =>
      `<img src="data:image/png;base64,${screenshots[name].toString('base64')}">`,
  );
  const stripPage = await context.newPage();
  await stripPage.setContent(
    `<style>${STRIP_STYLE}</style><main>${images.join('')}</main>`,
  );
  await stripPage
    .getByRole('main')
    .screenshot({ path: getScreenshotPath('screens.jpg'), quality: 88 });
});
