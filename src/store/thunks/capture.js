import { toLocalDate } from '../../domain/dates';
import { logError } from '../../utils/logError';
import { removePhotoFiles, savePhotoFiles } from '../photoFiles';
import {
  photoAcceptanceReverted,
  photoAccepted,
  selectScanById,
} from '../slices/scansSlice';
import { flushState } from './persistence';
import { submitPendingScans } from './submission';

/**
 * Stores the photo of one zone and resolves with the scan once both would
 * survive a kill. On a rejection the scan is as it was before the call.
 */
export const acceptPhoto =
  ({ scanId, zone, sourceUri }) =>
  async (dispatch, getState, services) => {
    const now = services.clock.getNow();
    const photo = await savePhotoFiles(services, sourceUri);
    const previousScan = selectScanById(getState(), scanId);
    dispatch(
      photoAccepted({
        scanId,
        zone,
        photo,
        takenAt: now.toISOString(),
        localDate: toLocalDate(now),
      }),
    );
    try {
      await dispatch(flushState());
    } catch (error) {
      dispatch(photoAcceptanceReverted({ scanId, previousScan }));
      await removePhotoFiles(services, photo);
      throw error;
    }

    const replacedPhoto = previousScan?.photos[zone];
    if (replacedPhoto) {
      await removePhotoFiles(services, replacedPhoto).catch(error =>
        logError('Failed to remove a replaced photo', error),
      );
    }
    const scan = selectScanById(getState(), scanId);
    if (scan.status === 'pending') {
      dispatch(submitPendingScans({ foregroundScanId: scanId }));
    }
    return scan;
  };
