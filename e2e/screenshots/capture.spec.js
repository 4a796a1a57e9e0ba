import { ZONES } from '../../src/domain/zones';
import { createScan, createState } from '../../test/factories';
import {
  createCapturingScan,
  createSecondWeekState,
} from '../../test/scanFactories';
import { captureScreen } from '../support/captureScreen';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';
import { getButton, pressButtons } from '../support/interactions';
import { captureZones, getCaptureStep } from '../support/scanSteps';

test.use({ expectedConsoleMessage: /^The camera session failed/ });

const STATES = {
  tips: { text: 'Three quick photos', state: createState() },
  'tips-sheet': { text: 'Dry hair, no product', buttons: ['Photo tips'] },
  'early-warning': {
    text: 'You last scanned 3 days ago',
    state: createSecondWeekState(createScan({ localDate: '2027-01-05' })),
  },
  'stale-scan': {
    text: 'Start this scan again?',
    state: createSecondWeekState(
      createCapturingScan({ localDate: '2027-01-05' }),
    ),
  },
  'permission-request': {
    text: 'Whorl needs your camera',
    cameraPermission: 'undetermined',
  },
  denied: { text: 'Camera access is off', cameraPermission: 'denied' },
  'no-camera': { text: 'No camera found', cameraSource: 'none' },
  'camera-error': {
    text: 'The camera stopped',
    cameraPhotoUrls: { hairline: 'data:,' },
  },
  countdown: {
    text: 'Tap anywhere to stop',
    buttons: [/^Timer/, /^Timer/, /^Timer/, 'Take photo'],
  },
  review: {
    text: 'Does it line up?',
    buttons: ['Take photo'],
    ...createDemoOptions(),
  },
  'capture-error': {
    text: 'The photo couldn’t be taken',
    buttons: ['Take photo'],
    failingCalls: ['cameraView.capturePhoto'],
  },
  'save-error': {
    text: 'The photo couldn’t be saved',
    buttons: ['Take photo', 'Use photo'],
    failingCalls: ['imageResizer.saveJpeg'],
  },
  discard: {
    text: 'Discard this scan?',
    buttons: ['Close'],
    state: createSecondWeekState(createCapturingScan()),
  },
};

const ZONE_VARIANTS = {
  first: { buttons: ['Start scan', 'Open camera'], state: createState() },
  overlay: { buttons: ['Start scan'], ...createDemoOptions() },
};

for (const [name, { text, buttons = [], ...options }] of Object.entries(
  STATES,
)) {
  test(`capture: ${name}`, async ({ page, phone }) => {
    await phone.openApp({ state: createSecondWeekState(), ...options });
    await pressButtons(page, 'Start scan', ...buttons);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `capture-${name}`);
  });
}

for (const [name, { buttons, ...options }] of Object.entries(ZONE_VARIANTS)) {
  test(`capture: each zone, ${name}`, async ({ page, phone }) => {
    await phone.openApp(options);
    await pressButtons(page, ...buttons);
    for (const zone of ZONES) {
      await expect(getCaptureStep(page, zone)).toBeVisible();
      await expect(getButton(page, 'Take photo')).toBeEnabled();
      await captureScreen(page, `capture-${zone}-${name}`);
      await captureZones(page, [zone]);
    }
  });
}
