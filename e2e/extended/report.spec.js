import { createTreatment } from '../../test/routineFactories';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';
import {
  createNoisyScans,
  createPlusState,
  openProgress,
} from '../support/historyStates';
import { pressButtons } from '../support/interactions';
import { readPdf } from '../support/readPdf';

async function createReport({ page, phone }, options) {
  await openProgress({ page, phone }, options, 'Report for your doctor');
  await page.getByRole('radio', { name: 'All' }).click();
  const download = page.waitForEvent('download');
  await pressButtons(page, 'Create report');
  return readPdf(await download);
}

test(
  'the shared report has the photos, chart, treatments, method and disclaimer',
  { tag: '@extended' },
  async ({ page, phone }) => {
    const { pageTexts, jpegCount } = await createReport(
      { page, phone },
      createDemoOptions(),
    );

    expect(jpegCount).toBe(6);
    expect(pageTexts).toEqual([
      expect.stringMatching(/26 scans.*Scores over time.*not a medical device/),
      expect.stringMatching(/Treatments.*\d+ of \d+ doses.*Notes.*Method/),
    ]);
  },
);

test(
  '20 long notes and 20 treatments still fit two pages',
  { tag: '@extended' },
  async ({ page, phone }) => {
    const state = createPlusState({
      scans: createNoisyScans(20, 0, () => ({ note: 'W'.repeat(280) })),
      treatments: Array.from({ length: 20 }, (_, index) =>
        createTreatment({
          name: String(index).padStart(40, 'W'),
          doseNote: 'W'.repeat(40),
          fromDate: `2026-11-${10 + index}`,
        }),
      ),
    });

    const { pageTexts } = await createReport({ page, phone }, { state });

    expect(pageTexts).toHaveLength(2);
    expect(pageTexts[1]).toMatch(
      /9 of 20 treatments.*3 of 20 notes.*It is self-reported/,
    );
  },
);
