import { logError } from '../../utils/logError';
import { runSequentially } from '../../utils/runSequentially';
import { savePhotoFiles } from '../photoFiles';
import { photosImported } from '../slices/importedPhotosSlice';

/**
 * Stores each `{uri, zone, localDate}` draft. One unreadable photo does not stop
 * the others: the thunk resolves with the drafts that failed.
 */
export const importPhotos =
  (drafts, onProgress) => async (dispatch, _getState, services) => {
    const failedDrafts = [];
    await runSequentially(drafts, onProgress, async draft => {
      const { uri, zone, localDate } = draft;
      try {
        const photo = await savePhotoFiles(services, uri);
        dispatch(photosImported([{ ...photo, zone, localDate }]));
      } catch (error) {
        logError('Failed to import a photo', error);
        failedDrafts.push(draft);
      }
    });
    return failedDrafts;
  };
