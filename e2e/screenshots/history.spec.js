import { createImportedPhoto } from '../../test/historyFactories';
import { captureScreen } from '../support/captureScreen';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';
import { swipeToPreviousPage } from '../support/gestures';
import {
  createNoisyScans,
  createPlusState,
  openProgress,
} from '../support/historyStates';

const BUTTON_NAMES = { timeline: /^Timeline/, compare: /^Compare$/ };

const createImportState = () =>
  createPlusState({
    scans: createNoisyScans(3),
    importedPhotos: [createImportedPhoto()],
  });

for (const [screenName, buttonName] of Object.entries(BUTTON_NAMES)) {
  test(`${screenName}: one scan`, async ({ page, phone }) => {
    const state = createPlusState({ scans: createNoisyScans(1) });
    await openProgress({ page, phone }, { state }, buttonName);

    await expect(page.getByRole('radiogroup', { name: 'Zone' })).toBeVisible();
    await captureScreen(page, `${screenName}-one-scan`);
  });

  test(`${screenName}: missing photo file`, async ({ page, phone }) => {
    const scans = createNoisyScans(3);
    const { path, thumbnailPath } = scans[2].photos.crown;
    const options = {
      state: createPlusState({ scans }),
      missingPaths: [path, thumbnailPath],
    };
    await openProgress({ page, phone }, options, buttonName);

    await expect(
      page.getByText('This photo is no longer on your phone'),
    ).toBeVisible();
    await captureScreen(page, `${screenName}-missing-photo`);
  });
}

test('timeline: no photos', async ({ page, phone }) => {
  await openProgress(
    { page, phone },
    { state: createPlusState() },
    BUTTON_NAMES.timeline,
  );

  await expect(page.getByText('No crown photos yet')).toBeVisible();
  await captureScreen(page, 'timeline-no-photos');
});

test('timeline: many scans', async ({ page, phone }) => {
  await openProgress(
    { page, phone },
    createDemoOptions(),
    BUTTON_NAMES.timeline,
  );
  await expect(page.getByText('26 of 26')).toBeVisible();

  await swipeToPreviousPage(page);

  await expect(page.getByText('25 of 26')).toBeVisible();
  await captureScreen(page, 'timeline-many-scans');
});

test('timeline: imported photo', async ({ page, phone }) => {
  await openProgress(
    { page, phone },
    { state: createImportState() },
    BUTTON_NAMES.timeline,
  );

  await page.getByRole('checkbox', { name: /Imported$/ }).click();
  await expect(page.getByText('1 of 4')).toBeVisible();
  await captureScreen(page, 'timeline-imported-photo');

  await page.getByRole('button', { name: /^Edit imported photo/ }).click();
  await captureScreen(page, 'timeline-imported-photo-options');

  await page.getByRole('button', { name: 'Delete photo' }).click();
  await captureScreen(page, 'timeline-imported-photo-delete');
});

test('compare: many scans', async ({ page, phone }) => {
  await openProgress(
    { page, phone },
    createDemoOptions(),
    BUTTON_NAMES.compare,
  );
  await expect(page.getByText('in 25 weeks')).toBeVisible();
  await captureScreen(page, 'compare-side-by-side');

  await page.getByRole('radio', { name: 'After' }).click();
  await page.getByRole('checkbox', { name: /Week 23$/ }).click();
  await expect(page.getByText('in 22 weeks')).toBeVisible();
  await captureScreen(page, 'compare-picker');

  await page
    .getByRole('img', { name: /^Crown on/ })
    .first()
    .dblclick();
  await captureScreen(page, 'compare-zoomed');

  await page.getByRole('radio', { name: 'Fade' }).click();
  await page.getByRole('radiogroup', { name: 'Zone' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-fade');
});

test('compare: imported photo', async ({ page, phone }) => {
  await openProgress(
    { page, phone },
    { state: createImportState() },
    BUTTON_NAMES.compare,
  );

  await page.getByRole('checkbox', { name: /Imported$/ }).click();

  await expect(page.getByText(/^Imported photos have no score/)).toBeVisible();
  await captureScreen(page, 'compare-imported-photo');
});

test('compare: scoring updated', async ({ page, phone }) => {
  const scans = createNoisyScans(6, 0, index => ({
    modelVersion: index < 3 ? '1' : '2',
  }));
  await openProgress(
    { page, phone },
    { state: createPlusState({ scans }) },
    BUTTON_NAMES.compare,
  );

  await expect(page.getByText(/^Scoring was updated between/)).toBeVisible();
  await captureScreen(page, 'compare-scoring-updated');
});
