import { createState } from '../../test/factories';
import { expect, test } from '../support/fixtures';
import { getHeading, pressButtons } from '../support/interactions';
import {
  captureZones,
  openLatestResult,
  readScores,
} from '../support/scanSteps';

// Animations stay on, so that one test runs the flow as most users see it.
test.use({
  serverKind: 'real',
  contextOptions: { reducedMotion: 'no-preference' },
});

test('a baseline scored by the real server and worker survives a restart', async ({
  page,
  phone,
}) => {
  await phone.openApp({ state: createState() });
  await pressButtons(page, 'Start scan', 'Open camera');
  await captureZones(page);
  const scores = await readScores(page);
  await pressButtons(page, 'Done');

  await phone.restartApp();
  await openLatestResult(page);

  expect(await readScores(page)).toEqual(scores);
  await expect(getHeading(page, 'Your baseline is set')).toBeVisible();
});
