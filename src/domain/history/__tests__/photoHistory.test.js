import {
  createCrownHistory,
  createImportedPhoto,
  createWeeklyScans,
} from '../../../../test/historyFactories';
import {
  compareEntries,
  findEntryPair,
  listPhotoEntries,
} from '../photoHistory';

const IMPORTED_PHOTO = createImportedPhoto({ id: 'import' });
const listIds = entries => entries.map(entry => entry.id);

describe('listPhotoEntries', () => {
  test('orders imported photos among the scans by date', () => {
    const photo = { ...IMPORTED_PHOTO, localDate: '2027-01-04' };

    expect(
      listIds(listPhotoEntries(createWeeklyScans(2), [photo], 'crown')),
    ).toEqual(['scan-1', 'import', 'scan-2']);
  });

  test('omits an imported photo of another zone', () => {
    expect(listPhotoEntries([], [IMPORTED_PHOTO], 'temples')).toEqual([]);
  });
});

describe('findEntryPair', () => {
  const entries = listPhotoEntries(
    createWeeklyScans(3),
    [IMPORTED_PHOTO],
    'crown',
  );

  test.each([
    ['finds both IDs', ['scan-2', 'import'], ['scan-2', 'import']],
    ['defaults to the first and latest scan', [], ['scan-1', 'scan-3']],
    ['replaces an unknown ID', ['deleted', 'scan-2'], ['scan-1', 'scan-2']],
    [
      'pairs the first scan with the latest',
      [undefined, 'scan-1'],
      ['scan-3', 'scan-1'],
    ],
    [
      'never pairs an entry with itself',
      ['scan-3', 'scan-3'],
      ['scan-3', 'scan-1'],
    ],
  ])('%s', (_, ids, expectedIds) => {
    expect(listIds(findEntryPair(entries, ids))).toEqual(expectedIds);
  });

  test('pairs a single scan with an imported photo', () => {
    expect(listIds(findEntryPair(entries.slice(0, 2), []))).toEqual([
      'import',
      'scan-1',
    ]);
  });
});

describe('compareEntries', () => {
  function compareFirstAndLast(overridesByIndex, importedPhotos = []) {
    const scans = createCrownHistory([50, 52, 46], overridesByIndex);
    const entries = listPhotoEntries(scans, importedPhotos, 'crown');
    return compareEntries(entries[0], entries.at(-1), scans);
  }

  test('gives the score difference and the days between two scans', () => {
    expect(compareFirstAndLast()).toEqual({
      dayCount: 14,
      delta: -4,
      caveat: null,
    });
  });

  test('gives no difference across model versions', () => {
    expect(compareFirstAndLast({ 2: { modelVersion: '2' } })).toMatchObject({
      delta: null,
      caveat: 'model',
    });
  });

  test('gives no difference against an imported photo', () => {
    expect(compareFirstAndLast({}, [IMPORTED_PHOTO])).toMatchObject({
      delta: null,
      caveat: 'imported',
    });
  });

  test('notes a new hairstyle between the scans', () => {
    expect(compareFirstAndLast({ 1: { startsHairstyle: true } }).caveat).toBe(
      'hairstyle',
    );
  });

  test('ignores a hairstyle that starts at the earlier scan', () => {
    expect(
      compareFirstAndLast({ 0: { startsHairstyle: true } }).caveat,
    ).toBeNull();
  });

  test('notes an excluded scan', () => {
    expect(compareFirstAndLast({ 2: { isExcluded: true } }).caveat).toBe(
      'excluded',
    );
  });
});
