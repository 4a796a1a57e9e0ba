import { PENDING_SCENARIO_KEY } from '../../dev/preview/scenario';
import { DEFAULT_NOW, FONT_SCALE } from './settings';
import { createFileUrls, getLocalFileUrl } from './stateFiles';

const getClockOffsetMs = now => new Date(now).getTime() - Date.now();

function getEntitlementName({ pro, inTrial, hasSubscribed } = {}) {
  if (pro) {
    return inTrial ? 'trial' : 'paid';
  }
  return hasSubscribed ? 'expired' : 'free';
}

// A phone with a state has been used: its permissions are granted, and its store agrees with the state.
function getDefaultControls(state) {
  if (!state) {
    return {};
  }
  return {
    cameraPermission: 'granted',
    notificationPermission: 'granted',
    entitlement: getEntitlementName(state.entitlement),
  };
}

function createScenario({
  state,
  fileUrls = createFileUrls(state ?? {}),
  missingPaths = [],
  now = DEFAULT_NOW,
  ...controls
}) {
  return {
    state,
    fileUrls: Object.fromEntries(
      Object.entries(fileUrls).filter(([path]) => !missingPaths.includes(path)),
    ),
    controls: {
      ...getDefaultControls(state),
      clockOffsetMs: getClockOffsetMs(now),
      ...controls,
    },
  };
}

/** The simulated phone that runs the app in `page`. With `fileStore` 'memory', a restart loses the files. */
export function createPhone(
  page,
  { deviceId, serverKind, fileStore = 'indexedDb' },
) {
  const waitUntilStarted = () =>
    page.waitForFunction(() => 'whorlPreview' in window);
  const setControls = changes =>
    page.evaluate(
      values => window.whorlPreview.controls.setState(values),
      changes,
    );

  return {
    /** Without `state`, a fresh install. Other options are `DEFAULT_CONTROLS` of dev/preview/stores.js. */
    async openApp(options = {}) {
      const scenario = { ...createScenario(options), deviceId };
      // Any document of the preview's origin gives access to its session storage.
      await page.goto(getLocalFileUrl('e2e/support/blank.html'));
      await page.evaluate(
        ([key, json]) => sessionStorage.setItem(key, json),
        [PENDING_SCENARIO_KEY, JSON.stringify(scenario)],
      );
      await page.goto(
        `/?systemBars&server=${serverKind}&fileStore=${fileStore}&fontScale=${FONT_SCALE}`,
      );
      await waitUntilStarted();
    },
    async restartApp() {
      await page.reload();
      await waitUntilStarted();
    },
    setControls,
    setNow: now => setControls({ clockOffsetMs: getClockOffsetMs(now) }),
    simulateForeground: () =>
      page.evaluate(() => window.whorlPreview.simulateForeground()),
    getActivity: () =>
      page.evaluate(() => window.whorlPreview.activity.getState()),
    /** For example `callService('files.listPaths', 'photos')`. */
    callService: (callName, ...args) =>
      page.evaluate(
        ([[service, method], values]) =>
          window.whorlPreview.services[service][method](...values),
        [callName.split('.'), args],
      ),
  };
}
