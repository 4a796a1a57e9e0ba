import { randomLcg, randomNormal } from 'd3-random';
import { addDays } from '../../src/domain/dates';
import { createState, TODAY } from '../../test/factories';
import { createWeeklyScans } from '../../test/historyFactories';
import { createCheckIns } from '../../test/routineFactories';
import { openTab } from './interactions';

const NOISE_DEVIATION = 1.1;

/** Weekly scans with realistic noise, whose crown score moves by `crownDelta` along an S-curve. */
export function createNoisyScans(
  scanCount,
  crownDelta = 0,
  getOverrides = () => ({}),
) {
  const getNoise = randomNormal.source(randomLcg(1))(0, NOISE_DEVIATION);
  const addNoise = score => Math.round(score + getNoise());

  return createWeeklyScans(scanCount, index => {
    const progress = (1 - Math.cos((Math.PI * index) / scanCount)) / 2;
    return {
      scores: {
        hairline: addNoise(63),
        crown: addNoise(47 + crownDelta * progress),
        temples: addNoise(55),
      },
      ...getOverrides(index),
    };
  });
}

/** A Whorl Plus user who, over the last year, missed the doses of each month's 13th. */
export function createPlusState({ treatments = [], ...options } = {}) {
  const checkIns = createCheckIns(
    treatments,
    addDays(TODAY, -365),
    TODAY,
    ({ localDate }) => localDate.endsWith('-13'),
  );
  return createState({ hasPlus: true, treatments, checkIns, ...options });
}

/** Opens the app with `options` at Progress, then presses `buttonName` if given. */
export async function openProgress({ page, phone }, options, buttonName) {
  await phone.openApp(options);
  await openTab(page, 'Progress');
  if (buttonName) {
    await page.getByRole('button', { name: buttonName }).click();
  }
}
