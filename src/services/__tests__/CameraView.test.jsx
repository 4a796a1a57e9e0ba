import { renderAsync } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';
import '../../../test/native/installNativeModules';
import CameraView from '../CameraView';

const { CameraFactory } = NativeModules;

async function renderCamera(overrides) {
  const props = {
    ref: createRef(),
    lens: 'front',
    isActive: true,
    onReady: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  await renderAsync(<CameraView {...props} />);
  return props;
}

test('is ready once the session has started', async () => {
  const { onReady } = await renderCamera();

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('does not start the session while inactive', async () => {
  await renderCamera({ isActive: false });

  expect(CameraFactory.session.start).not.toHaveBeenCalled();
});

test('reports a session that fails to start', async () => {
  CameraFactory.session.start.mockRejectedValue(new Error('Camera in use'));

  const { onError } = await renderCamera();

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});

test('resolves a capture with a file URI', async () => {
  const { ref } = await renderCamera();

  expect(await ref.current.capturePhoto()).toBe(
    'file:///App%20Data/tmp/photo.jpeg',
  );
});

test('captures 3:4 JPEG photos', async () => {
  await renderCamera();

  expect(CameraFactory.createPhotoOutput.mock.lastCall[0]).toMatchObject({
    containerFormat: 'jpeg',
    targetResolution: { width: 1944, height: 2592 },
  });
});

test("follows the interface's orientation", async () => {
  await renderCamera();

  expect(CameraFactory.createOrientationManager.mock.calls).toEqual([
    ['interface'],
  ]);
});

test.each([
  ['front', 'on'],
  ['back', 'off'],
])(
  'gives the preview and the photo of the %s lens mirrorMode %s',
  async (lens, mirrorMode) => {
    await renderCamera({ lens });

    const [[connection]] = CameraFactory.session.configure.mock.lastCall;
    expect(connection.outputs).toMatchObject([{ mirrorMode }, { mirrorMode }]);
  },
);
