import { createScan, createState } from '../../test/factories';
import {
  chooseImportZone,
  openSettingsRow,
  pickFiles,
} from '../support/dataSteps';
import { expect, test } from '../support/fixtures';
import { pickDate } from '../support/gestures';
import { openTab, pressButtons } from '../support/interactions';
import { readPdf } from '../support/readPdf';

test(
  'earlier photos join the timeline with their dates',
  { tag: '@extended' },
  async ({ page, phone, standInServer }) => {
    await phone.openApp({
      state: createState({ hasPlus: true, scans: [createScan()] }),
    });
    await openSettingsRow(page, 'Import earlier photos');

    await pickFiles(page, 'Choose photos', [
      'e2e/fixtures/crown-2026-03-14.jpg',
      'dev/camera/heads/crown-medium.jpg',
    ]);
    await expect(page.getByText('14 March 2026')).toBeVisible();
    await pressButtons(page, 'Date of photo 2, No date');
    await pickDate(page, '2026-09-01');
    await chooseImportZone(page, 1, 'Crown');
    await chooseImportZone(page, 2, 'Crown');
    await pressButtons(page, 'Import 2 photos', 'See your timeline');

    await expect(
      page.getByRole('checkbox', { name: '1 September 2026, Imported' }),
    ).toBeVisible();
    await page
      .getByRole('checkbox', { name: '14 March 2026, Imported' })
      .click();
    await expect(
      page.getByRole('img', { name: 'Crown on 14 March 2026' }).first(),
    ).toBeVisible();
    expect(await standInServer.listObjects()).toEqual([]);
  },
);

test(
  'an earlier photo is in Compare and the report after a restart',
  { tag: '@extended' },
  async ({ page, phone }) => {
    await phone.openApp({
      state: createState({ hasPlus: true, scans: [createScan()] }),
    });
    await openSettingsRow(page, 'Import earlier photos');
    await pickFiles(page, 'Choose photos', 'e2e/fixtures/crown-2026-03-14.jpg');
    await chooseImportZone(page, 1, 'Crown');
    await pressButtons(page, 'Import 1 photo', 'See your timeline');
    await phone.restartApp();

    await openTab(page, 'Progress');
    await pressButtons(page, /^Compare/);
    await expect(page.getByText('Imported photos have no score')).toBeVisible();

    await pressButtons(page, 'Back', /^Report for your doctor/);
    await page.getByRole('radio', { name: 'All' }).click();
    const download = page.waitForEvent('download');
    await pressButtons(page, 'Create report');
    const { pageTexts } = await readPdf(await download);
    expect(pageTexts[0]).toContain('14 Mar 2026 Imported');
  },
);
