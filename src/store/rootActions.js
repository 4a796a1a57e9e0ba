import { createAction } from '@reduxjs/toolkit';

/** Replaces whole slices: `{settings, scans, treatments, checkIns, importedPhotos}`. */
export const historyReplaced = createAction('root/historyReplaced');

/** Resets every persisted slice, keeping only the progress of the erase itself. */
export const dataErased = createAction('root/dataErased');
