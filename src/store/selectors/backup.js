import { createSelector } from '@reduxjs/toolkit';
import { selectCheckIns } from '../slices/checkInsSlice';
import { selectAllImportedPhotos } from '../slices/importedPhotosSlice';
import { selectAllScans } from '../slices/scansSlice';
import { selectSettings } from '../slices/settingsSlice';
import { selectAllTreatments } from '../slices/treatmentsSlice';
import { selectScoredScans } from './scans';

const SCANS_PER_BACKUP_PROMPT = 12;

/** Everything that a backup holds: not the device ID or the entitlement. */
export const selectHistory = createSelector(
  [
    selectSettings,
    selectAllScans,
    selectAllTreatments,
    selectCheckIns,
    selectAllImportedPhotos,
  ],
  (settings, scans, treatments, checkIns, importedPhotos) => ({
    settings,
    scans,
    treatments,
    checkIns,
    importedPhotos,
  }),
);

export const selectCompleteScanCount = state => selectScoredScans(state).length;

export const selectIsBackupDue = state =>
  selectCompleteScanCount(state) - state.backup.promptBaseScanCount >=
  SCANS_PER_BACKUP_PROMPT;
