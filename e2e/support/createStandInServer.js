import { SERVER_PATHS } from '../../dev/vite/protocol.mjs';

/** Controls the stand-in server for one device, so that tests can run in parallel. */
export function createStandInServer(request, deviceId) {
  const options = {
    headers: { 'X-Device-Id': deviceId },
    failOnStatusCode: true,
  };

  return {
    /** Replaces all switches; see `Switches` in dev/stand_in_server/state.py. */
    async setSwitches(switches) {
      await request.put(`${SERVER_PATHS.standIn}/control/switches`, {
        ...options,
        data: switches,
      });
    },
    async listObjects() {
      const response = await request.get(
        `${SERVER_PATHS.standIn}/control/objects`,
        options,
      );
      return response.json();
    },
  };
}
