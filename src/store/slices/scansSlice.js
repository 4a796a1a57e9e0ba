import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { ZONES } from '../../domain/zones';

const scansAdapter = createEntityAdapter({
  sortComparer: (first, second) =>
    Date.parse(first.takenAt) - Date.parse(second.takenAt),
});

const NEW_SCAN_FIELDS = {
  status: 'capturing',
  attempts: 0,
  failure: null,
  photos: {},
  rejectionCounts: {},
  skipQualityCheckZones: [],
  results: null,
  modelVersion: null,
  summary: null,
  comparedScanId: null,
  note: '',
  isExcluded: false,
  startsHairstyle: false,
};

/** Creates a reducer that updates the scan with `payload.scanId`, if it exists. */
const createScanReducer =
  updateScan =>
  (state, { payload: { scanId, ...values } }) => {
    if (state.entities[scanId]) {
      updateScan(state.entities[scanId], values);
    }
  };

function markPending(scan) {
  scan.status = 'pending';
  scan.failure = null;
}

/** Without the marker, the trend would compare two hairstyles again. */
function moveHairstyleStartToNextScan({ ids, entities }, scanId) {
  const nextScanId = ids
    .slice(ids.indexOf(scanId) + 1)
    .find(id => entities[id].status === 'complete');
  if (nextScanId) {
    entities[nextScanId].startsHairstyle = true;
  }
}

const scansSlice = createSlice({
  name: 'scans',
  initialState: scansAdapter.getInitialState(),
  reducers: {
    photoAccepted(state, { payload }) {
      const { scanId, zone, photo, takenAt, localDate } = payload;
      const scan = state.entities[scanId] ?? {
        ...NEW_SCAN_FIELDS,
        id: scanId,
        takenAt,
        localDate,
      };
      const photos = {
        ...scan.photos,
        [zone]: { ...photo, remoteHandle: null },
      };
      scansAdapter.setOne(state, {
        ...scan,
        photos,
        status: ZONES.every(name => photos[name]) ? 'pending' : 'capturing',
        attempts: 0,
        failure: null,
        skipQualityCheckZones: scan.skipQualityCheckZones.filter(
          name => name !== zone,
        ),
      });
    },
    photoAcceptanceReverted(state, { payload: { scanId, previousScan } }) {
      if (previousScan) {
        scansAdapter.setOne(state, previousScan);
      } else {
        scansAdapter.removeOne(state, scanId);
      }
    },
    scanQueued: createScanReducer(markPending),
    rejectedPhotoKept: createScanReducer(scan => {
      if (scan.failure?.reason === 'photo_unusable') {
        scan.skipQualityCheckZones.push(scan.failure.zone);
        scan.attempts = 0;
        markPending(scan);
      }
    }),
    scanSubmitted: createScanReducer(scan => {
      scan.status = 'analysing';
    }),
    photoUploaded: createScanReducer((scan, { zone, remoteHandle }) => {
      scan.photos[zone].remoteHandle = remoteHandle;
    }),
    remoteHandlesExpired: createScanReducer(scan => {
      for (const zone of ZONES) {
        scan.photos[zone].remoteHandle = null;
      }
    }),
    scanCompleted: createScanReducer((scan, analysis) => {
      Object.assign(scan, analysis, { status: 'complete' });
    }),
    scanFailed: createScanReducer((scan, { failure }) => {
      scan.status = 'failed';
      scan.failure = failure;
      scan.attempts += 1;
      if (failure.reason === 'photo_unusable') {
        scan.rejectionCounts[failure.zone] =
          (scan.rejectionCounts[failure.zone] ?? 0) + 1;
      }
    }),
    scanAnnotated: createScanReducer((scan, annotations) => {
      Object.assign(scan, annotations);
    }),
    scanDeleted(state, { payload: { scanId } }) {
      if (state.entities[scanId]?.startsHairstyle) {
        moveHairstyleStartToNextScan(state, scanId);
      }
      scansAdapter.removeOne(state, scanId);
    },
  },
});

export const {
  photoAcceptanceReverted,
  photoAccepted,
  photoUploaded,
  rejectedPhotoKept,
  remoteHandlesExpired,
  scanAnnotated,
  scanCompleted,
  scanDeleted,
  scanFailed,
  scanQueued,
  scanSubmitted,
} = scansSlice.actions;

export const { selectAll: selectAllScans, selectById: selectScanById } =
  scansAdapter.getSelectors(state => state.scans);

export default scansSlice.reducer;
