import { ZONE_LABELS } from '../../src/content/labels';
import { ZONES } from '../../src/domain/zones';
import { expect } from './fixtures';
import { getHeading, pressButtons } from './interactions';

export const getCaptureStep = (page, zone) =>
  getHeading(page, `of 3: ${ZONE_LABELS[zone]}`);

export const getZoneResult = (page, zone) =>
  page.getByRole('group', { name: `${ZONE_LABELS[zone]} result` });

/** Takes and accepts a photo at each of the open camera's steps. */
export async function captureZones(page, zones = ZONES) {
  for (const zone of zones) {
    await expect(getCaptureStep(page, zone)).toBeVisible();
    await pressButtons(page, 'Take photo', 'Use photo');
  }
}

/** Opens the latest scan's result from Home. */
export const openLatestResult = page => pressButtons(page, /^Crown \d+/);

/** The scores on the open result, in zone order. */
export async function readScores(page) {
  const scores = page.getByRole('img', { name: /score: \d+ out of 100/ });
  await expect(scores).toHaveCount(ZONES.length);
  const labels = await scores.evaluateAll(elements =>
    elements.map(element => element.ariaLabel),
  );
  return labels.map(label => Number(label.match(/\d+/)[0]));
}
