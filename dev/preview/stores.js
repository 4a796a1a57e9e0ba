import { DEFAULT_BILLING_CONTROLS } from '../billing/createFakeBilling';
import { createSharedStore } from './createSharedStore';

export const DEFAULT_CONTROLS = {
  /** Added to the real time. */
  clockOffsetMs: 0,
  isOffline: false,
  /** 'undetermined', 'granted' or 'denied'. */
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  /** The answer to a permission prompt: 'granted' or 'denied'. */
  permissionAnswer: 'granted',
  /** 'sparse', 'medium', 'dense', 'webcam' or 'none'. */
  cameraSource: 'medium',
  /** By zone. A URL takes precedence over `cameraSource`. */
  cameraPhotoUrls: {},
  ...DEFAULT_BILLING_CONTROLS,
  /** Names such as 'stateStorage.setMany'; see `injectFaults`. */
  failingCalls: [],
  throwingCalls: [],
  stalledCalls: [],
};

/** The state of the simulated phone, set by the control panel and the tests. */
export const controls = createSharedStore('preview:controls', DEFAULT_CONTROLS);

/** What the app asked the simulated phone to do. */
export const activity = createSharedStore('preview:activity', {
  calls: [],
  reminders: [],
});
