import { createState } from '../../../test/factories';
import { createFakeFiles } from '../../../test/fakes/createFakeFiles';
import {
  createCrownHistory,
  createImportedPhoto,
  createStepScores,
  createWeeklyScans,
} from '../../../test/historyFactories';
import {
  createArchivedTreatment,
  createCheckIns,
  createTreatment,
} from '../../../test/routineFactories';
import { selectReport } from '../../store/selectors/report';
import { renderReport } from '../renderReport';

/** Each crown photo's file holds the ID of its scan or import; the other files are missing. */
async function renderHtml({
  range = 'all',
  scans = createWeeklyScans(3),
  importedPhotos = [],
  ...slices
} = {}) {
  const files = createFakeFiles();
  await Promise.all([
    ...scans.map(scan => files.writeText(scan.photos.crown.path, scan.id)),
    ...importedPhotos.map(photo => files.writeText(photo.path, photo.id)),
  ]);
  return renderReport(
    selectReport(createState({ scans, importedPhotos, ...slices }), range),
    files,
  );
}

const listEmbeddedPhotos = html =>
  [...html.matchAll(/base64,([^"]+)/g)].map(([, base64]) =>
    Buffer.from(base64, 'base64').toString(),
  );

describe('photos', () => {
  test('embeds the first and latest photo of a zone', async () => {
    expect(listEmbeddedPhotos(await renderHtml())).toEqual([
      'scan-1',
      'scan-3',
    ]);
  });

  test('starts with an earlier imported photo', async () => {
    const html = await renderHtml({
      importedPhotos: [createImportedPhoto({ id: 'import' })],
    });

    expect(listEmbeddedPhotos(html)).toEqual(['import', 'scan-3']);
  });

  test('starts with the first photo in the range', async () => {
    const html = await renderHtml({
      range: '3m',
      scans: createWeeklyScans(20),
    });

    expect(listEmbeddedPhotos(html)).toEqual(['scan-7', 'scan-20']);
  });

  test('skips an excluded scan', async () => {
    const html = await renderHtml({
      scans: createWeeklyScans(3, index => ({ isExcluded: index === 2 })),
    });

    expect(listEmbeddedPhotos(html)).toEqual(['scan-1', 'scan-2']);
  });

  test.each([
    ['old hairstyle', { startsHairstyle: true }],
    ['old scoring', { modelVersion: 'next' }],
  ])('marks a first score from an %s', async (caveat, latestScan) => {
    const html = await renderHtml({
      scans: createCrownHistory([62, 42], { 1: latestScan }),
    });

    expect(html).toContain(`Score 62, ${caveat}`);
  });

  test('says when a file is missing', async () => {
    expect(await renderHtml()).toContain('Photo not found');
  });
});

describe('treatments', () => {
  test('states adherence from the date tracking began, not the start date', async () => {
    const treatments = [
      createTreatment({ startDate: '2026-06-01', fromDate: '2026-12-29' }),
    ];

    const html = await renderHtml({
      treatments,
      checkIns: createCheckIns(treatments, '2026-12-31', '2027-01-07'),
    });

    expect(html).toContain(
      '<b>80% · 8 of 10 doses</b><p>29 Dec 2026 to 8 Jan 2027</p>',
    );
  });

  test('limits adherence to the range', async () => {
    const html = await renderHtml({
      range: '3m',
      treatments: [createTreatment({ fromDate: '2026-01-01' })],
    });

    expect(html).toContain('0 of 91 doses</b><p>9 Oct 2026 to 8 Jan 2027</p>');
  });

  test('gives the start and stop dates of an archived treatment', async () => {
    const treatment = createArchivedTreatment({
      fromDate: '2026-02-01',
      stopDate: '2026-05-01',
    });

    expect(await renderHtml({ treatments: [treatment] })).toContain(
      '1 Feb 2026 to 1 May 2026',
    );
  });

  test('gives the dates of a pause', async () => {
    const { schedules } = createArchivedTreatment({
      fromDate: '2026-02-01',
      stopDate: '2026-05-01',
    });
    const treatment = createTreatment({
      startDate: '2026-02-01',
      schedules: [...schedules, { ...schedules[0], fromDate: '2026-07-01' }],
    });

    expect(await renderHtml({ treatments: [treatment] })).toContain(
      'Paused 1 May 2026 to 1 Jul 2026',
    );
  });

  test('omits a treatment that stopped before the range', async () => {
    const treatment = createArchivedTreatment({
      fromDate: '2026-02-01',
      stopDate: '2026-05-01',
    });

    expect(
      await renderHtml({ range: '3m', treatments: [treatment] }),
    ).toContain('No treatments were recorded in this period.');
  });

  test('says when the list is shortened', async () => {
    const treatments = Array.from({ length: 15 }, (_, index) =>
      createTreatment({ name: `Serum ${index}` }),
    );

    expect(await renderHtml({ treatments })).toContain(
      'Showing 12 of 15 treatments',
    );
  });
});

test('says when the notes are shortened', async () => {
  const scans = createWeeklyScans(20, () => ({ note: 'Haircut' }));

  expect(await renderHtml({ scans })).toContain(
    'Showing the latest 12 of 20 notes',
  );
});

test('states the long-term answer', async () => {
  const scans = createCrownHistory(createStepScores(14, 50, 60));

  expect(await renderHtml({ scans })).toContain('Your crown looks fuller');
});

test('includes the disclaimer', async () => {
  expect(await renderHtml()).toContain(
    'Whorl is a wellness tool, not a medical device.',
  );
});

test.each([
  ['a note', { scans: createWeeklyScans(2, () => ({ note: '<i>&{{x}}' })) }],
  [
    'a treatment name',
    { treatments: [createTreatment({ name: '<i>&{{x}}' })] },
  ],
  ['a dose note', { treatments: [createTreatment({ doseNote: '<i>&{{x}}' })] }],
])('keeps markup in %s as text', async (_, options) => {
  const html = await renderHtml(options);

  expect(html).toContain('&lt;i&gt;&amp;{{x}}');
  expect(html).not.toContain('<i>');
});

test('states the dates of the scans behind the answer', async () => {
  const html = await renderHtml({
    scans: createWeeklyScans(20, index => ({ startsHairstyle: index === 6 })),
  });

  expect(html).toContain(
    'No clear change <small>9 Oct 2026 to 8 Jan 2027</small>',
  );
});

test('isolates a right-to-left dose note from the frequency', async () => {
  const html = await renderHtml({
    treatments: [createTreatment({ doseNote: 'טיפות', dosesPerDay: 3 })],
  });

  expect(html).toContain('<bdi>טיפות</bdi> · 3 times a day');
});

test('separates the lines of a note', async () => {
  const html = await renderHtml({
    scans: createWeeklyScans(1, () => ({ note: 'Tablets: 1\n\n5 days ill' })),
  });

  expect(html).toContain('Tablets: 1 · 5 days ill');
});
