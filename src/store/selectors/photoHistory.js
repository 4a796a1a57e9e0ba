import { createSelector } from '@reduxjs/toolkit';
import { listPhotoEntries } from '../../domain/history/photoHistory';
import { selectAllImportedPhotos } from '../slices/importedPhotosSlice';
import { selectScoredScans } from './scans';

/** A zone's scan photos and imported photos, oldest first. */
export const selectPhotoEntries = createSelector(
  [selectScoredScans, selectAllImportedPhotos, (_state, zone) => zone],
  listPhotoEntries,
);
