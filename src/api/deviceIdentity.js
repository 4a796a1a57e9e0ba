import { v4 as generateUuid } from 'uuid';
import { createSerialQueue } from '../utils/createSerialQueue';

/** Holds the anonymous device ID, the only credential that the server knows. */
export function createDeviceIdentity(secureStorage) {
  // Concurrent first requests would otherwise each generate an ID.
  const queue = createSerialQueue();

  async function generateDeviceId() {
    const deviceId = generateUuid();
    await secureStorage.setDeviceId(deviceId);
    return deviceId;
  }

  // A failed read rejects: a new ID would leave the server's copies unerasable.
  async function loadDeviceId() {
    return (await secureStorage.getDeviceId()) ?? generateDeviceId();
  }

  return {
    getDeviceId: () => queue.runJob(loadDeviceId),
    replaceDeviceId: () => queue.runJob(generateDeviceId),
  };
}
