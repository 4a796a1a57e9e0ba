import AxeBuilder from '@axe-core/playwright';
import { waitUntilRendered } from '../support/captureScreen';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';
import { visitMainScreens } from '../support/mainScreens';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listViolations(page) {
  const descriptions = [];
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitUntilRendered);
    // The page has no frames, and legacy mode saves opening a second page for each run.
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    descriptions.push(
      ...violations
        .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`),
        ),
    );
  }
  return descriptions;
}

test('axe finds no serious violation on the main screens, light or dark', async ({
  page,
  phone,
}) => {
  test.slow();
  await phone.openApp(createDemoOptions());

  await visitMainScreens(page, async name => {
    expect.soft(await listViolations(page), name).toEqual([]);
  });
});
