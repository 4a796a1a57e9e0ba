import { EventEmitter } from 'node:events';
import { writeContainerFile } from './fileSystemModule';
import { encodeImage } from './mediaModules';

function createSession() {
  const events = new EventEmitter();
  const createSubscriber = eventName => listener => {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  };

  return {
    configure: jest.fn(async () => [{ dispose() {} }]),
    start: jest.fn(async () => events.emit('started')),
    stop: jest.fn(async () => {}),
    dispose() {},
    addOnStartedListener: createSubscriber('started'),
    addOnErrorListener: jest.fn(createSubscriber('error')),
  };
}

function createPhotoOutput({ targetResolution: { width, height } }) {
  return {
    capturePhotoToFile: async () => ({
      filePath: writeContainerFile('tmp/photo.jpeg', encodeImage(width, height))
        .path,
    }),
  };
}

/** The Nitro object behind react-native-vision-camera. Tests change its `state`. */
export function createCameraFactory() {
  const state = { permissionAnswer: 'authorized', lenses: ['front', 'back'] };
  const session = createSession();

  return {
    state,
    session,
    cameraPermissionStatus: 'not-determined',
    async requestCameraPermission() {
      this.cameraPermissionStatus = state.permissionAnswer;
      return state.permissionAnswer === 'authorized';
    },
    // The library calls this once, so the result reads the current test's state.
    async createDeviceFactory() {
      return {
        cameraDevices: [],
        addOnCameraDevicesChangedListener() {},
        getDefaultCamera: position =>
          this.state.lenses.includes(position) ? { position } : undefined,
      };
    },
    createCameraSession: async () => session,
    createPhotoOutput: jest.fn(createPhotoOutput),
    createPreviewOutput: () => ({}),
    createOrientationManager: jest.fn(() => ({
      currentOrientation: 'up',
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    })),
  };
}
