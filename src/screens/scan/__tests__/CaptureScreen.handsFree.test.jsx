import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createScan, createState } from '../../../../test/factories';
import { advanceTimers, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { createSecondWeekState } from '../../../../test/scanFactories';
import { setAppState } from '../../../../test/setAppState';

jest.mock('../../../utils/logError');

const renderCapture = () =>
  renderScreen('Capture', { state: createSecondWeekState() });

async function startThreeSecondCountdown() {
  const { services } = await renderCapture();
  await pressButton('Timer: off');
  await pressButton('Take photo');
  return services;
}

async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second++) {
    await advanceTimers(1000);
  }
}

test('takes the photo on a tap on the viewfinder', async () => {
  await renderCapture();

  await fireEventAsync.press(screen.getByTestId('camera-view'));

  expect(screen.getByLabelText('New hairline photo')).toBeOnTheScreen();
});

test('remembers the timer and the lens for the current zone only', async () => {
  const { store } = await renderCapture();

  await pressButton('Timer: off');
  await pressButton('Flip to the back camera');

  expect(store.getState().settings.capture).toMatchObject({
    hairline: { lens: 'back', timerSeconds: 3 },
    crown: { lens: 'front', timerSeconds: 0 },
  });
});

test('turns the camera off in the background', async () => {
  await renderCapture();

  await setAppState('background');

  expect(screen.getByTestId('camera-view')).toHaveProp('isActive', false);
});

describe('the countdown', () => {
  test('is spoken, and ends by confirming the photo', async () => {
    const { speech } = await startThreeSecondCountdown();

    await advanceSeconds(3);

    expect(speech.speak.mock.calls.flat()).toEqual([
      '3',
      '2',
      '1',
      'Photo taken',
    ]);
  });

  test('does not interrupt its announcement of a failed photo', async () => {
    const { camera, speech } = await startThreeSecondCountdown();
    let rejectCapture;
    camera.capturePhoto.mockReturnValue(
      new Promise((_resolve, reject) => (rejectCapture = reject)),
    );
    await advanceSeconds(3);
    speech.stop.mockClear();

    await act(async () => rejectCapture(new Error('Camera disconnected')));

    expect(speech.speak).toHaveBeenLastCalledWith('No photo taken');
    expect(speech.stop).not.toHaveBeenCalled();
  });

  test('gives one haptic signal a second', async () => {
    const { haptics } = await startThreeSecondCountdown();

    await advanceSeconds(3);

    expect(haptics.signalCountdown).toHaveBeenCalledTimes(3);
  });

  test.each(['Stop timer', 'Photo tips', 'Close'])(
    'is cancelled by "%s"',
    async buttonName => {
      const { camera } = await startThreeSecondCountdown();

      await pressButton(buttonName);
      await advanceSeconds(3);

      expect(camera.capturePhoto).not.toHaveBeenCalled();
    },
  );

  test('does not resume after a call', async () => {
    const { camera } = await startThreeSecondCountdown();

    await setAppState('inactive');
    await setAppState('active');
    await advanceSeconds(3);

    expect(camera.capturePhoto).not.toHaveBeenCalled();
  });
});

test('offers the baseline overlay while the last scan awaits its scores', async () => {
  const scans = [
    createScan({ localDate: '2026-12-25' }),
    createScan({ localDate: '2027-01-01', status: 'failed' }),
  ];

  await renderScreen('Capture', {
    state: createState({ hasPlus: true, scans }),
  });

  expect(
    await screen.findByRole('button', { name: 'Overlay: Last photo' }),
  ).toBeOnTheScreen();
});
