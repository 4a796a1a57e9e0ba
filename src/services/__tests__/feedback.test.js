import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import '../../../test/native/installNativeModules';
import { createRecordingServices } from '../../../dev/services/createRecordingServices';
import { createControls } from '../../../test/createControls';
import { logError } from '../../utils/logError';
import { createHaptics } from '../createHaptics';
import { createSpeech } from '../createSpeech';
import { createWakeLock } from '../createWakeLock';

jest.mock('../../utils/logError');

const { ReactNativeKCKeepAwake, RNHapticFeedback, RNSpeech } = NativeModules;

test.each([
  ['haptics', createHaptics],
  ['speech', createSpeech],
  ['wakeLock', createWakeLock],
])('the %s stand-in has the methods of the adapter', (name, createAdapter) => {
  const standIns = createRecordingServices({ activity: createControls() });

  expect(Object.keys(standIns[name])).toEqual(Object.keys(createAdapter()));
});

test.each([
  ['signalSelection', 'selection'],
  ['signalCountdown', 'impactMedium'],
  ['signalSuccess', 'notificationSuccess'],
])('%s triggers the %s haptic', (methodName, hapticType) => {
  createHaptics()[methodName]();

  expect(RNHapticFeedback.trigger.mock.lastCall[0]).toBe(hapticType);
});

test('speaks English, whatever the silent switch', () => {
  createSpeech().speak('3');

  expect(RNSpeech.speakWithOptions).toHaveBeenCalledWith('3', {
    language: 'en-GB',
    silentMode: 'ignore',
  });
});

test('logs a missing speech engine', async () => {
  RNSpeech.speakWithOptions.mockRejectedValue(new Error('No engine'));

  createSpeech().speak('3');

  await waitFor(() =>
    expect(logError).toHaveBeenCalledWith(
      'Failed to start speech',
      new Error('No engine'),
    ),
  );
});

test('keeps the screen on while one of two holders remains', () => {
  const wakeLock = createWakeLock();
  wakeLock.acquire();
  wakeLock.acquire();

  wakeLock.release();

  expect(ReactNativeKCKeepAwake.activate).toHaveBeenCalled();
  expect(ReactNativeKCKeepAwake.deactivate).not.toHaveBeenCalled();
});

test('lets the screen turn off after the last release', () => {
  const wakeLock = createWakeLock();
  wakeLock.acquire();

  wakeLock.release();

  expect(ReactNativeKCKeepAwake.deactivate).toHaveBeenCalledTimes(1);
});
