import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { shallowEqual } from 'react-redux';
import { buildScoredScans } from '../../domain/scan/scanHistory';
import {
  calculateNextScanDate,
  hasEveryPhoto,
} from '../../domain/scan/scanSchedule';
import { selectAllScans } from '../slices/scansSlice';
import { selectToday } from '../slices/sessionSlice';
import { selectSettings } from '../slices/settingsSlice';

// Keeps its identity while an unfinished scan changes, so that capturing and
// uploading do not recompute the history.
const selectCompleteScans = createSelector(
  [selectAllScans],
  scans => scans.filter(scan => scan.status === 'complete'),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

export const selectUnfinishedScans = createSelector([selectAllScans], scans =>
  scans.filter(scan => scan.status !== 'complete'),
);

export const selectScoredScans = createSelector(
  [selectCompleteScans],
  buildScoredScans,
);

const selectScoredScansById = createSelector(
  [selectScoredScans],
  scans => new Map(scans.map(scan => [scan.id, scan])),
);

export const selectScoredScanById = (state, scanId) =>
  selectScoredScansById(state).get(scanId);

export const selectBaselineScan = state => selectScoredScans(state)[0] ?? null;

export const selectLatestCompleteScan = state =>
  selectScoredScans(state).at(-1) ?? null;

/** The latest complete scan that was taken before `scan`. */
export const selectPreviousScan = (state, scan) =>
  selectScoredScans(state).findLast(({ takenAt }) => takenAt <= scan.takenAt) ??
  null;

export const selectNextScanDate = createSelector(
  [selectAllScans, selectSettings, selectToday],
  (scans, { scanWeekday }, today) => {
    const latestScan = scans.findLast(hasEveryPhoto);
    const latestScanDate = latestScan?.localDate ?? null;
    return calculateNextScanDate({ latestScanDate, scanWeekday, today });
  },
);

export const selectScansByDate = createSelector(
  [selectAllScans, selectScoredScansById],
  (scans, scoredScansById) =>
    groupBy(
      scans.map(scan => scoredScansById.get(scan.id) ?? scan),
      'localDate',
    ),
);

export function selectHasScanAfterBaseline(state) {
  const baselineScan = selectBaselineScan(state);
  return (
    baselineScan !== null &&
    selectAllScans(state).some(
      scan => hasEveryPhoto(scan) && scan.takenAt > baselineScan.takenAt,
    )
  );
}

/** The photo to line `zone` up with. Never a rejected or missing photo. */
export function selectOverlayPhoto(state, zone, currentScanId) {
  const baselineScan = selectBaselineScan(state);
  if (baselineScan && selectSettings(state).overlaySource === 'baseline') {
    return baselineScan.photos[zone];
  }
  const latestScan = selectAllScans(state).findLast(
    ({ id, photos, failure }) =>
      id !== currentScanId && photos[zone] && failure?.zone !== zone,
  );
  return latestScan?.photos[zone] ?? null;
}
