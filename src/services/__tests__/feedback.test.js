import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import '../../../test/native/installNativeModules';
import { createMemoryStore } from '../../../dev/createMemoryStore';
import { createRecordingServices } from '../../../dev/services/createRecordingServices';
import { logError } from '../../utils/logError';
import { createHaptics } from '../createHaptics';
import { createSpeech } from '../createSpeech';
import { createWakeLock } from '../createWakeLock';

jest.mock('../../utils/logError');

const { ReactNativeKCKeepAwake, RNHapticFeedback, RNSpeech } = NativeModules;

const countCalls = nativeMethod => nativeMethod.mock.calls.length;

function setUpAdapters() {
  return {
    haptics: createHaptics(),
    speech: createSpeech(),
    wakeLock: createWakeLock(),
    getEffects: () => ({
      hapticCount: countCalls(RNHapticFeedback.trigger),
      spokenTexts: RNSpeech.speakWithOptions.mock.calls.map(([text]) => text),
      speechStopCount: countCalls(RNSpeech.stop),
      lockCount: countCalls(ReactNativeKCKeepAwake.activate),
      unlockCount: countCalls(ReactNativeKCKeepAwake.deactivate),
    }),
  };
}

function setUpStandIns() {
  const activity = createMemoryStore({ calls: [] });
  const listCalls = prefix =>
    activity.getState().calls.filter(({ name }) => name.startsWith(prefix));
  return {
    ...createRecordingServices({ activity }),
    getEffects: () => ({
      hapticCount: listCalls('haptics').length,
      spokenTexts: listCalls('speech.speak').map(({ text }) => text),
      speechStopCount: listCalls('speech.stop').length,
      lockCount: listCalls('wakeLock.acquire').length,
      unlockCount: listCalls('wakeLock.release').length,
    }),
  };
}

describe.each([
  ['adapters', setUpAdapters],
  ['stand-ins', setUpStandIns],
])('Haptics, speech and wake lock contract: %s', (_name, setUp) => {
  test.each(['signalSelection', 'signalCountdown', 'signalSuccess'])(
    '%s triggers one haptic',
    methodName => {
      const { haptics, getEffects } = setUp();

      haptics[methodName]();

      expect(getEffects().hapticCount).toBe(1);
    },
  );

  test('speaks texts in order', () => {
    const { speech, getEffects } = setUp();

    speech.speak('2');
    speech.speak('1');

    expect(getEffects().spokenTexts).toEqual(['2', '1']);
  });

  test('stops speech', () => {
    const { speech, getEffects } = setUp();

    speech.stop();

    expect(getEffects().speechStopCount).toBe(1);
  });

  test('keeps the screen on after acquire', () => {
    const { wakeLock, getEffects } = setUp();

    wakeLock.acquire();

    expect(getEffects()).toMatchObject({ lockCount: 1, unlockCount: 0 });
  });

  test('lets the screen turn off after release', () => {
    const { wakeLock, getEffects } = setUp();
    wakeLock.acquire();

    wakeLock.release();

    expect(getEffects().unlockCount).toBe(1);
  });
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
