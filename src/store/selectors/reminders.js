import { createSelector } from '@reduxjs/toolkit';
import { hasEveryPhoto } from '../../domain/scan/scanSchedule';
import { selectAllScans } from '../slices/scansSlice';
import { selectSettings } from '../slices/settingsSlice';
import { selectRoutine } from './routine';
import { selectNextScanDate } from './scans';

// A scan that still lacks a photo keeps its reminder.
const selectScanDates = createSelector([selectAllScans], scans =>
  scans.filter(hasEveryPhoto).map(scan => scan.localDate),
);

/** The first argument of `buildReminderSchedule`. */
export const selectReminderInputs = createSelector(
  [selectSettings, selectRoutine, selectNextScanDate, selectScanDates],
  (settings, routine, nextScanDate, scanDates) => ({
    settings,
    routine,
    nextScanDate,
    scanDates,
  }),
);
