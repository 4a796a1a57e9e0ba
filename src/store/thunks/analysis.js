import { HttpStatusCode } from 'axios';
import {
  analyseScan,
  subscribeToAnalysis,
  uploadPhoto,
} from '../../api/endpoints';
import { mapZones, ZONES } from '../../domain/zones';
import { saveCoverageMap } from '../photoFiles';
import { selectPreviousScan } from '../selectors/scans';
import { selectIsSubmittable } from '../selectors/sync';
import {
  photoUploaded,
  remoteHandlesExpired,
  scanSubmitted,
  selectScanById,
} from '../slices/scansSlice';
import { submissionProgressed } from '../slices/sessionSlice';

/**
 * Uploads and analyses `scan`. Resolves with the fields of a complete scan, or
 * with null when the scan was deleted, replaced or erased meanwhile.
 */
export const requestAnalysis = scan => async dispatch => {
  await dispatch(uploadPhotos(scan));
  try {
    return await dispatch(analysePhotos(scan));
  } catch (error) {
    // Handles expire after 30 days and do not follow the user to a new phone.
    if (error.status !== HttpStatusCode.NotFound) {
      throw error;
    }
    dispatch(remoteHandlesExpired({ scanId: scan.id }));
    await dispatch(uploadPhotos(scan));
    return dispatch(analysePhotos(scan));
  }
};

export const reportProgress =
  (scan, phase, completedZones) => (dispatch, getState) => {
    if (selectIsSubmittable(getState(), scan)) {
      dispatch(
        submissionProgressed({ scanId: scan.id, phase, completedZones }),
      );
      dispatch(scanSubmitted({ scanId: scan.id }));
    }
  };

const selectRemoteHandle = (state, scan, zone) =>
  selectScanById(state, scan.id).photos[zone].remoteHandle;

const uploadPhotos =
  scan =>
  async (dispatch, getState, { apiClient, files }) => {
    const scanId = scan.id;
    for (const [index, zone] of ZONES.entries()) {
      if (!selectIsSubmittable(getState(), scan)) {
        return;
      }
      if (!selectRemoteHandle(getState(), scan, zone)) {
        const bytes = await files.readBytes(scan.photos[zone].path);
        const remoteHandle = await uploadPhoto(apiClient, {
          scanId,
          zone,
          bytes,
        });
        if (selectIsSubmittable(getState(), scan)) {
          dispatch(photoUploaded({ scanId, zone, remoteHandle }));
        }
        dispatch(reportProgress(scan, 'uploading', ZONES.slice(0, index + 1)));
      }
    }
  };

const analysePhotos = scan => async (dispatch, getState, services) => {
  if (!selectIsSubmittable(getState(), scan)) {
    return null;
  }
  const previousScan = selectPreviousScan(getState(), scan);
  const request = {
    handles: mapZones(zone => selectRemoteHandle(getState(), scan, zone)),
    skipQualityCheckZones: scan.skipQualityCheckZones,
    ...(previousScan && {
      previousScores: mapZones(zone => previousScan.results[zone].score),
      previousModelVersion: previousScan.modelVersion,
    }),
  };

  dispatch(reportProgress(scan, 'analysing', []));
  const unsubscribe = await subscribeToAnalysis(
    services.apiClient,
    scan.id,
    event => dispatch(reportProgress(scan, 'analysing', event.completedZones)),
  );
  const response = await analyseScan(
    services.apiClient,
    scan.id,
    request,
  ).finally(unsubscribe);

  if (!selectIsSubmittable(getState(), scan)) {
    return null;
  }
  return {
    results: await saveResults(services, scan, response.zones),
    modelVersion: response.modelVersion ?? null,
    summary: response.summary,
    comparedScanId: previousScan?.id ?? null,
  };
};

async function saveResults(services, scan, zoneAnalyses) {
  const results = {};
  for (const { zone, coverageMap, ...analysis } of zoneAnalyses) {
    results[zone] = {
      score: analysis.score,
      observations: analysis.observations,
      headBoundingBox: analysis.headBoundingBox ?? null,
      coverageMapPath: coverageMap
        ? await saveCoverageMap(services, scan.photos[zone], coverageMap)
        : null,
      isLessReliable: scan.skipQualityCheckZones.includes(zone),
    };
  }
  return results;
}
