import { API_PATH, OFFLINE_COOKIE } from '../vite/protocol.mjs';
import { controls } from './stores';

// On a phone these change while the app is in the background.
const BACKGROUND_CONTROL_NAMES = [
  'clockOffsetMs',
  'cameraPermission',
  'notificationPermission',
];

/** Makes `AppState` report that the app became active. */
export function simulateForeground() {
  document.dispatchEvent(new Event('visibilitychange'));
}

// The proxy drops every request that carries this cookie with the value `true`.
function writeOfflineCookie({ isOffline }) {
  document.cookie = `${OFFLINE_COOKIE}=${isOffline}; Path=${API_PATH}; SameSite=Strict`;
}

/** Call before the app subscribes to `controls`, so that the cookie is current when it reacts. */
export function simulateSystemEvents() {
  writeOfflineCookie(controls.getState());
  controls.subscribe(writeOfflineCookie);
  controls.subscribe((state, previousState) => {
    if (
      BACKGROUND_CONTROL_NAMES.some(name => state[name] !== previousState[name])
    ) {
      simulateForeground();
    }
  });
  window.addEventListener('offline', () =>
    controls.setState({ isOffline: true }),
  );
  window.addEventListener('online', () =>
    controls.setState({ isOffline: false }),
  );
}
