import { logError } from '../../utils/logError';
import { runSequentially } from '../../utils/runSequentially';
import { removePhotoFiles, savePhotoFiles } from '../photoFiles';
import {
  importedPhotoRemoved,
  photosImported,
} from '../slices/importedPhotosSlice';
import { flushState } from './persistence';

/**
 * Stores each `{uri, zone, localDate}` draft. One unreadable photo does not stop
 * the others: the thunk resolves with the drafts that failed.
 */
export const importPhotos = (drafts, onProgress) => async dispatch => {
  const failedDrafts = [];
  await runSequentially(drafts, onProgress, async draft => {
    try {
      await dispatch(importPhoto(draft));
    } catch (error) {
      logError('Failed to import a photo', error);
      failedDrafts.push(draft);
    }
  });
  return failedDrafts;
};

/** Resolves once the photo would survive a kill. On a rejection nothing of it remains. */
const importPhoto =
  ({ uri, zone, localDate }) =>
  async (dispatch, _getState, services) => {
    const photo = await savePhotoFiles(services, uri);
    dispatch(photosImported([{ ...photo, zone, localDate }]));
    try {
      await dispatch(flushState());
    } catch (error) {
      dispatch(importedPhotoRemoved(photo.id));
      await removePhotoFiles(services, photo);
      throw error;
    }
  };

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
