import { version } from '../../package.json';
import { createFakeBilling } from '../billing/createFakeBilling';
import { capturePhoto } from '../camera/capturePhoto';
import { createCameraView } from '../camera/createCameraView';
import { getHeadUrl } from '../camera/getHeadUrl';
import DateTimePicker from '../components/DateTimePicker';
import Pager from '../components/Pager';
import { createBlobUris } from '../services/createBlobUris';
import { createCamera } from '../services/createCamera';
import { createClock } from '../services/createClock';
import { createDocumentPicker } from '../services/createDocumentPicker';
import { createFiles } from '../services/createFiles';
import { createImageResizer } from '../services/createImageResizer';
import { createNetwork } from '../services/createNetwork';
import { createPdf } from '../services/createPdf';
import { createPhotoPicker } from '../services/createPhotoPicker';
import { createRecordingServices } from '../services/createRecordingServices';
import { createReminders } from '../services/createReminders';
import { createSecureStorage } from '../services/createSecureStorage';
import { createSharing } from '../services/createSharing';
import { createSocketFactory } from '../services/createSocketFactory';
import { createStateStorage } from '../services/createStateStorage';
import { injectFaults } from '../services/injectFaults';
import { SERVER_PATHS } from '../vite/protocol.mjs';
import { blobStore, chooseFiles, downloadFile } from './browserFiles';
import { activity, controls } from './stores';

/**
 * @param {'real' | 'standIn'} serverKind
 * @returns {Promise<import('../../src/services/types').Services>}
 */
export async function createPreviewServices(serverKind) {
  const clock = createClock({ controls });
  const blobUris = createBlobUris(URL);
  const files = await createFiles({ blobStore, blobUris });

  const { cameraView, ...services } = injectFaults(
    {
      ...createRecordingServices({ activity }),
      appInfo: { getVersion: () => version },
      billing: createFakeBilling({ controls, clock }),
      camera: createCamera({ controls }),
      cameraView: {
        capturePhoto: async element =>
          blobUris.createUri(await capturePhoto(element)),
      },
      clock,
      documentPicker: createDocumentPicker({ chooseFiles, blobUris }),
      files,
      imageResizer: createImageResizer({
        files,
        blobUris,
        decodeImage: blob => createImageBitmap(blob),
        createCanvas: (width, height) => new OffscreenCanvas(width, height),
      }),
      network: createNetwork({ controls }),
      pdf: createPdf({ files, fetch }),
      photoPicker: createPhotoPicker({ chooseFiles, blobUris }),
      reminders: createReminders({ controls, activity }),
      secureStorage: createSecureStorage({ storage: localStorage }),
      sharing: createSharing({ files, downloadFile }),
      stateStorage: createStateStorage({ storage: localStorage }),
    },
    controls,
  );

  return {
    ...services,
    apiUrl: location.origin + SERVER_PATHS[serverKind],
    createSocket: createSocketFactory({ document, WebSocket }),
    CameraView: createCameraView({ ...cameraView, controls, getHeadUrl }),
    DateTimePicker,
    Pager,
  };
}
