import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createScan, createState } from '../../../../test/factories';
import {
  advanceTimers,
  getButton,
  pressButton,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import {
  createSecondWeekState,
  LAST_WEEK,
} from '../../../../test/scanFactories';

jest.mock('../../../utils/logError');

const renderCapture = (state = createSecondWeekState()) =>
  renderScreen('Capture', { state });
const getOverlay = () =>
  screen.getByRole('img', { name: 'Earlier hairline photo' });

async function captureZone() {
  await pressButton('Take photo');
  await pressButton('Use photo');
}

async function pressButtonTwice(name) {
  const button = getButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers(0);
}

async function closeScreen() {
  await pressButton('Close');
  await advanceTimers(1000);
}

test('moves to the crown after the hairline is accepted', async () => {
  await renderCapture();

  await captureZone();

  expect(screen.getByLabelText('Step 2 of 3: Crown')).toBeOnTheScreen();
});

test('leads to the result after the third photo', async () => {
  const { getRouteName } = await renderCapture();

  await captureZone();
  await captureZone();
  await captureZone();

  await waitFor(() => expect(getRouteName()).toBe('Result'));
});

describe('the overlay', () => {
  test('starts at 35% opacity', async () => {
    await renderCapture();

    expect(getOverlay()).toHaveAnimatedStyle({ opacity: 0.35 });
  });

  test('is absent from the first scan', async () => {
    await renderCapture(createState());

    await pressButton('Open camera');

    expect(screen.queryByLabelText('Earlier hairline photo')).toBeNull();
  });

  test('switches to the baseline photo', async () => {
    const scans = [
      createScan({ localDate: '2026-12-25' }),
      createScan({ localDate: LAST_WEEK }),
    ];
    await renderCapture(createState({ hasPlus: true, scans }));

    await pressButton('Overlay: Last photo');

    const { source } = getOverlay().findByType('Image').props;
    expect(source.uri).toContain(scans[0].photos.hairline.path);
  });
});

describe('a double tap', () => {
  test('on the shutter takes one photo', async () => {
    const { services } = await renderCapture();

    await pressButtonTwice('Take photo');

    expect(services.camera.capturePhoto).toHaveBeenCalledTimes(1);
  });

  test('on "Use photo" stores one photo', async () => {
    const { services } = await renderCapture();
    await pressButton('Take photo');

    await pressButtonTwice('Use photo');

    const paths = services.imageResizer.saveJpeg.mock.calls.map(
      ([, path]) => path,
    );
    expect(paths.filter(path => path.startsWith('photos/'))).toHaveLength(1);
  });
});

describe('the temporary file', () => {
  test.each(['Retake', 'Use photo', 'Close'])(
    'is removed after "%s"',
    async buttonName => {
      const { services } = await renderCapture();
      await pressButton('Take photo');

      await pressButton(buttonName);

      await waitFor(() =>
        expect(services.files.temporaryContents.size).toBe(0),
      );
    },
  );

  test('is removed when it arrives after the screen has closed', async () => {
    const { services } = await renderCapture();
    const removeTemporary = jest.spyOn(services.files, 'removeTemporary');
    let resolveCapture;
    services.camera.capturePhoto.mockReturnValue(
      new Promise(resolve => (resolveCapture = resolve)),
    );
    await pressButton('Take photo');
    await closeScreen();

    await act(async () => resolveCapture('file:///camera/late.jpg'));

    expect(removeTemporary).toHaveBeenCalledWith('file:///camera/late.jpg');
  });
});

describe('a failure', () => {
  test('of the shutter is shown', async () => {
    const { services } = await renderCapture();
    services.camera.capturePhoto.mockRejectedValue(new Error('Capture failed'));

    await pressButton('Take photo');

    expect(screen.getByText(/^The photo couldn’t be taken/)).toBeOnTheScreen();
  });

  test('to save keeps the photo under review', async () => {
    const { services } = await renderCapture();
    services.imageResizer.saveJpeg.mockRejectedValue(new Error('Disk full'));

    await captureZone();

    expect(screen.getByText(/^The photo couldn’t be saved/)).toBeOnTheScreen();
    expect(getButton('Use photo')).toBeEnabled();
  });

  test('of the camera session can be retried', async () => {
    await renderCapture();
    await fireEventAsync(
      screen.getByTestId('camera-view'),
      'error',
      new Error('Camera in use'),
    );

    await pressButton('Try again');

    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('closing', () => {
  test('needs no confirmation before a photo is accepted', async () => {
    const { getRouteName } = await renderCapture();

    await pressButton('Close');

    expect(getRouteName()).toBe('Home');
  });

  test('releases the wake lock', async () => {
    const { services } = await renderCapture();

    await closeScreen();

    expect(services.wakeLock.release).toHaveBeenCalledTimes(1);
  });

  test('keeps the accepted photos after "Keep going"', async () => {
    await renderCapture();
    await captureZone();

    await pressButton('Close');
    await pressButton('Keep going');

    expect(screen.getByLabelText('Step 2 of 3: Crown')).toBeOnTheScreen();
  });

  test('deletes the scan after "Discard"', async () => {
    const { store, getRouteName } = await renderCapture();
    await captureZone();

    await pressButton('Close');
    await pressButton('Discard');

    expect(store.getState().scans.ids).toEqual(['baseline']);
    expect(getRouteName()).toBe('Home');
  });
});
