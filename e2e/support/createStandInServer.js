import { API_PATH } from '../../dev/vite/protocol';

/** Controls the stand-in server for one device, so that tests can run in parallel. */
export function createStandInServer(request, deviceId) {
  const options = {
    headers: { 'X-Device-Id': deviceId },
    failOnStatusCode: true,
  };

  return {
    /** Replaces all switches; see `Switches` in dev/stand_in_server/state.py. */
    async setSwitches(switches) {
      await request.put(`${API_PATH}/stand-in/switches`, {
        ...options,
        data: switches,
      });
    },
    async listObjects() {
      const response = await request.get(
        `${API_PATH}/stand-in/objects`,
        options,
      );
      return response.json();
    },
  };
}
