import { createScan, createState } from '../../../../test/factories';
import { rootReducer } from '../../rootReducer';
import {
  scanCompleted,
  scanDeleted,
  scanSubmitted,
} from '../../slices/scansSlice';
import {
  selectBaselineScan,
  selectNextScanDate,
  selectOverlayPhoto,
  selectScansByDate,
  selectScoredScanById,
  selectScoredScans,
} from '../scans';

const first = createScan({
  id: 'first',
  localDate: '2026-12-18',
  scores: { crown: 50 },
});
const second = createScan({
  id: 'second',
  localDate: '2026-12-25',
  scores: { crown: 54 },
});
const third = createScan({
  id: 'third',
  localDate: '2027-01-01',
  scores: { crown: 55 },
});

describe('the history', () => {
  test('does not make an earlier failed scan the baseline', () => {
    const failedScan = createScan({
      status: 'failed',
      localDate: '2026-12-11',
    });
    const state = createState({ scans: [failedScan, first] });

    expect(selectBaselineScan(state).id).toBe('first');
  });

  test('compares across a deleted scan', () => {
    const state = rootReducer(
      createState({ scans: [first, second, third] }),
      scanDeleted({ scanId: 'second', paths: [] }),
    );

    expect(selectScoredScanById(state, 'third').results.crown.delta).toBe(5);
  });

  test('moves the baseline to an earlier scan that completes later', () => {
    const state = rootReducer(
      createState({ scans: [{ ...first, status: 'pending' }, second] }),
      scanCompleted({ scanId: 'first', results: first.results }),
    );

    expect(selectBaselineScan(state).id).toBe('first');
  });

  test('groups a scan by its stored date, not by its instant', () => {
    const scan = createScan({
      localDate: '2027-01-08',
      takenAt: '2027-01-07T12:00:00.000Z',
    });

    const scansByDate = selectScansByDate(createState({ scans: [scan] }));

    expect(Object.keys(scansByDate)).toEqual(['2027-01-08']);
  });

  test('is not recomputed when an unfinished scan changes', () => {
    const scan = createScan({ status: 'pending' });
    const state = createState({ scans: [first, scan] });
    const scoredScans = selectScoredScans(state);

    const nextState = rootReducer(state, scanSubmitted({ scanId: scan.id }));

    expect(selectScoredScans(nextState)).toBe(scoredScans);
  });

  test('groups complete and unfinished scans by date', () => {
    const scan = createScan({ status: 'pending', localDate: '2026-12-18' });

    expect(
      selectScansByDate(createState({ scans: [first, scan] })),
    ).toMatchObject({
      '2026-12-18': [{ isBaseline: true }, { status: 'pending' }],
    });
  });
});

describe('the next scan date', () => {
  test('moves on after a pending scan', () => {
    const state = createState({
      scans: [third, createScan({ status: 'pending' })],
    });

    expect(selectNextScanDate(state)).toBe('2027-01-15');
  });

  test('stays due during a capture', () => {
    const state = createState({
      scans: [third, createScan({ status: 'capturing' })],
    });

    expect(selectNextScanDate(state)).toBe('2027-01-08');
  });
});

describe('the overlay photo', () => {
  test('is absent during the first scan', () => {
    const scan = createScan({ status: 'capturing' });

    expect(
      selectOverlayPhoto(createState({ scans: [scan] }), 'crown', scan.id),
    ).toBeNull();
  });

  test('is the latest accepted photo, even without scores', () => {
    const scan = createScan({ status: 'pending' });
    const state = createState({ scans: [first, scan] });

    expect(selectOverlayPhoto(state, 'crown', 'new')).toBe(scan.photos.crown);
  });

  test('is never a rejected photo', () => {
    const failure = { reason: 'photo_unusable', zone: 'crown' };
    const state = createState({
      scans: [first, createScan({ status: 'failed', failure })],
    });

    expect(selectOverlayPhoto(state, 'crown', 'new')).toBe(first.photos.crown);
  });

  test('comes from the baseline when the user chose it', () => {
    const state = createState({
      scans: [first, second],
      settings: { overlaySource: 'baseline' },
    });

    expect(selectOverlayPhoto(state, 'crown', 'new')).toBe(first.photos.crown);
  });
});
