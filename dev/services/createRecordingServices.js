const MAX_CALL_COUNT = 100;

/**
 * The services whose effect a browser cannot reproduce. Each call is recorded
 * in `activity`, for the control panel and the tests.
 */
export function createRecordingServices({ activity }) {
  function recordCall(name, text) {
    const calls = [...activity.getState().calls, { name, text }];
    activity.setState({ calls: calls.slice(-MAX_CALL_COUNT) });
  }

  return {
    haptics: {
      signalSelection: () => recordCall('haptics.signalSelection'),
      signalCountdown: () => recordCall('haptics.signalCountdown'),
      signalSuccess: () => recordCall('haptics.signalSuccess'),
    },
    speech: {
      speak: text => recordCall('speech.speak', text),
      stop: () => recordCall('speech.stop'),
    },
    splashScreen: { hide: async () => recordCall('splashScreen.hide') },
    systemSettings: { open: async () => recordCall('systemSettings.open') },
    wakeLock: {
      acquire: () => recordCall('wakeLock.acquire'),
      release: () => recordCall('wakeLock.release'),
    },
  };
}
