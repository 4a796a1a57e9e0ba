import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import { getApiUrl } from '../config/apiUrl';
import { createAppStoreBilling } from './billing/createAppStoreBilling';
import { createPlayBilling } from './billing/createPlayBilling';
import CameraView from './CameraView';
import { createCamera } from './createCamera';
import { createDocumentPicker } from './createDocumentPicker';
import { createFiles } from './createFiles';
import { createHaptics } from './createHaptics';
import { createImageResizer } from './createImageResizer';
import { createNetwork } from './createNetwork';
import { createPdf } from './createPdf';
import { createPhotoPicker } from './createPhotoPicker';
import { createReminders } from './createReminders';
import { createSecureStorage } from './createSecureStorage';
import { createSharing } from './createSharing';
import { createSpeech } from './createSpeech';
import { createStateStorage } from './createStateStorage';
import { createWakeLock } from './createWakeLock';
import DateTimePicker from './DateTimePicker';
import Pager from './Pager';

/** @returns {import('./types').Services} */
export function createNativeServices() {
  const clock = { getNow: () => new Date() };
  const files = createFiles();

  return {
    apiUrl: getApiUrl(),
    appInfo: { getVersion },
    billing:
      Platform.OS === 'ios'
        ? createAppStoreBilling({ clock })
        : createPlayBilling(),
    camera: createCamera(),
    clock,
    createSocket: (url, headers) => new WebSocket(url, null, { headers }),
    documentPicker: createDocumentPicker(),
    files,
    haptics: createHaptics(),
    imageResizer: createImageResizer(),
    network: createNetwork(),
    pdf: createPdf(),
    photoPicker: createPhotoPicker({ files }),
    reminders: createReminders({ clock }),
    secureStorage: createSecureStorage(),
    sharing: createSharing({ files }),
    speech: createSpeech(),
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    stateStorage: createStateStorage(),
    systemSettings: { open: () => Linking.openSettings() },
    wakeLock: createWakeLock(),
    CameraView,
    DateTimePicker,
    Pager,
  };
}
