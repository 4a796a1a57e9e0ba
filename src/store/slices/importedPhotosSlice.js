import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { countDaysBetween } from '../../domain/dates';

const adapter = createEntityAdapter({
  sortComparer: (first, second) =>
    countDaysBetween(second.localDate, first.localDate),
});

const importedPhotosSlice = createSlice({
  name: 'importedPhotos',
  initialState: adapter.getInitialState(),
  reducers: {
    photosImported: adapter.addMany,
    importedPhotoChanged(state, { payload: { id, ...changes } }) {
      adapter.updateOne(state, { id, changes });
    },
    importedPhotoRemoved: adapter.removeOne,
  },
});

export const { photosImported, importedPhotoChanged, importedPhotoRemoved } =
  importedPhotosSlice.actions;

/** Oldest first. */
export const { selectAll: selectAllImportedPhotos } = adapter.getSelectors(
  state => state.importedPhotos,
);

export default importedPhotosSlice.reducer;
