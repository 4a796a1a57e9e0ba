import { removePhotoFiles } from '../photoFiles';
import {
  importedPhotoRemoved,
  photosImported,
} from '../slices/importedPhotosSlice';
import { flushState } from './persistence';

/** On failure the photo stays in the history, so that deleting it can be retried. */
export const deleteImportedPhoto =
  photo => async (dispatch, _getState, services) => {
    dispatch(importedPhotoRemoved(photo.id));
    try {
      await dispatch(flushState());
      await removePhotoFiles(services, photo);
    } catch (error) {
      dispatch(photosImported([photo]));
      throw error;
    }
  };
