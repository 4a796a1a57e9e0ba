import { createFakeBilling } from '../../dev/billing/createFakeBilling';
import { TODAY } from '../factories';
import { createFakeComponents } from './createFakeComponents';
import { createFakeFiles } from './createFakeFiles';
import { createFakePermission } from './createFakePermission';
import { createFakeReminders } from './createFakeReminders';
import { createFakeServer } from './createFakeServer';

function createFakeClock() {
  let now = new Date(`${TODAY}T10:00:00`);
  return {
    getNow: () => now,
    setNow(instant) {
      now = new Date(instant);
    },
  };
}

function createFakeCamera(files) {
  let photoCount = 0;
  return {
    ...createFakePermission(),
    listLenses: jest.fn(async () => ['front', 'back']),
    capturePhoto: jest.fn(async () => {
      photoCount += 1;
      const uri = `file:///camera/${photoCount}.jpg`;
      files.temporaryContents.set(uri, Buffer.from(uri));
      return uri;
    }),
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

function createFakeSecureStorage() {
  let storedDeviceId = null;
  return {
    getDeviceId: jest.fn(async () => storedDeviceId),
    setDeviceId: jest.fn(async deviceId => {
      storedDeviceId = deviceId;
    }),
  };
}

function createFakeStateStorage() {
  const entries = {};
  return {
    entries,
    getMany: jest.fn(async keys =>
      Object.fromEntries(keys.map(key => [key, entries[key] ?? null])),
    ),
    setMany: jest.fn(async changedEntries => {
      Object.assign(entries, changedEntries);
    }),
  };
}

/**
 * In-memory fakes of every service, plus `server`, the fake behind `apiUrl`.
 *
 * @returns {import('../../src/services/types').Services}
 */
export function createFakeServices({
  clock = createFakeClock(),
  files = createFakeFiles(),
  server = createFakeServer(),
  ...overrides
} = {}) {
  const camera = createFakeCamera(files);
  return {
    apiUrl: server.url,
    appInfo: { getVersion: () => '1.0.0' },
    billing: createFakeBilling({ clock }),
    camera,
    clock,
    createSocket: server.createSocket,
    documentPicker: { pickFile: jest.fn(async () => null) },
    files,
    haptics: {
      signalSelection: jest.fn(),
      signalCountdown: jest.fn(),
      signalSuccess: jest.fn(),
    },
    imageResizer: {
      saveJpeg: jest.fn(async (sourceUri, path, maxEdge) => {
        await files.writeText(path, `${sourceUri} at ${maxEdge} px`);
        return { width: maxEdge * 0.75, height: maxEdge };
      }),
    },
    network: createFakeNetwork(),
    pdf: { savePdf: jest.fn((html, path) => files.writeText(path, html)) },
    photoPicker: { pickPhotos: jest.fn(async () => []) },
    reminders: createFakeReminders(),
    secureStorage: createFakeSecureStorage(),
    server,
    sharing: { shareFile: jest.fn(async () => true) },
    speech: { speak: jest.fn(), stop: jest.fn() },
    splashScreen: { hide: jest.fn(async () => {}) },
    stateStorage: createFakeStateStorage(),
    systemSettings: { open: jest.fn(async () => {}) },
    wakeLock: { acquire: jest.fn(), release: jest.fn() },
    ...createFakeComponents(camera),
    ...overrides,
  };
}
