import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';
import '../../../test/native/installNativeModules';
import { createCameraView } from '../../../dev/camera/createCameraView';
import { createMemoryStore } from '../../../dev/createMemoryStore';
import CameraView from '../CameraView';

jest.mock('../../../dev/camera/camera.css', () => ({}));

const { CameraFactory } = NativeModules;

async function renderCamera(Camera, overrides) {
  const props = {
    ref: createRef(),
    zone: 'crown',
    lens: 'front',
    isActive: true,
    onReady: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  await renderAsync(<Camera {...props} />);
  return props;
}

const renderAdapter = overrides => renderCamera(CameraView, overrides);

function failAdapter() {
  const [listener] = CameraFactory.session.addOnErrorListener.mock.lastCall;
  listener(new Error('Camera disconnected'));
}

async function renderStandIn(overrides) {
  const StandIn = createCameraView({
    controls: createMemoryStore({
      cameraSource: 'medium',
      cameraPhotoUrls: {},
    }),
    getHeadUrl: () => 'head.jpg',
    capturePhoto: async () => 'blob:photo',
  });
  const props = await renderCamera(StandIn, overrides);
  fireEvent(screen.root, 'load');
  return props;
}

const failStandIn = () => fireEvent(screen.root, 'error');

describe.each([
  ['adapter', renderAdapter, failAdapter],
  ['stand-in', renderStandIn, failStandIn],
])('CameraView contract: %s', (_name, renderView, failCamera) => {
  test('is ready once the camera has started', async () => {
    const { onReady } = await renderView();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('is not ready while inactive', async () => {
    const { onReady } = await renderView({ isActive: false });

    expect(onReady).not.toHaveBeenCalled();
  });

  test('resolves a capture with a URI', async () => {
    const { ref } = await renderView();

    expect(await ref.current.capturePhoto()).toMatch(/^(file|blob):/);
  });

  test('reports a failure as an Error', async () => {
    const { onError } = await renderView();

    failCamera();

    expect(onError).toHaveBeenCalledWith(expect.any(Error));
  });
});

test('reports a session that fails to start', async () => {
  CameraFactory.session.start.mockRejectedValue(new Error('Camera in use'));

  const { onError } = await renderAdapter();

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});

test("percent-encodes the captured file's path", async () => {
  const { ref } = await renderAdapter();

  expect(await ref.current.capturePhoto()).toBe(
    'file:///App%20Data/tmp/photo.jpeg',
  );
});

test('captures 3:4 JPEG photos', async () => {
  await renderAdapter();

  expect(CameraFactory.createPhotoOutput.mock.lastCall[0]).toMatchObject({
    containerFormat: 'jpeg',
    targetResolution: { width: 1944, height: 2592 },
  });
});

test("follows the interface's orientation", async () => {
  await renderAdapter();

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
    await renderAdapter({ lens });

    const [[connection]] = CameraFactory.session.configure.mock.lastCall;
    expect(connection.outputs).toMatchObject([{ mirrorMode }, { mirrorMode }]);
  },
);
