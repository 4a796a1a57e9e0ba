import { NativeModules } from 'react-native';
import '../../../test/native/installNativeModules';
import { createMemoryStore } from '../../../dev/createMemoryStore';
import { createCamera as createStandIn } from '../../../dev/services/createCamera';
import { createCamera } from '../createCamera';

function setUpAdapter({ permissionAnswer, hasCamera } = {}) {
  Object.assign(NativeModules.CameraFactory.state, {
    permissionAnswer: permissionAnswer === 'granted' ? 'authorized' : 'denied',
    lenses: hasCamera ? ['front', 'back'] : [],
  });
  return createCamera();
}

function setUpStandIn({ permissionAnswer, hasCamera } = {}) {
  const controls = createMemoryStore({
    cameraPermission: 'undetermined',
    cameraSource: hasCamera ? 'medium' : 'none',
    permissionAnswer,
  });
  return createStandIn({ controls });
}

describe.each([
  ['adapter', setUpAdapter],
  ['stand-in', setUpStandIn],
])('Camera contract: %s', (_name, setUp) => {
  test('has an undetermined permission before the first request', async () => {
    expect(await setUp().getPermission()).toBe('undetermined');
  });

  test.each(['granted', 'denied'])('keeps the answer %s', async answer => {
    const camera = setUp({ permissionAnswer: answer });

    expect(await camera.requestPermission()).toBe(answer);
    expect(await camera.getPermission()).toBe(answer);
  });

  test('lists both lenses', async () => {
    const camera = setUp({ hasCamera: true });

    expect(await camera.listLenses()).toEqual(['front', 'back']);
  });

  test('lists no lens without a camera', async () => {
    expect(await setUp({ hasCamera: false }).listLenses()).toEqual([]);
  });
});

test('treats a restricted camera as denied', async () => {
  NativeModules.CameraFactory.cameraPermissionStatus = 'restricted';

  expect(await createCamera().getPermission()).toBe('denied');
});

test('remembers a refusal that Android reports as not determined', async () => {
  NativeModules.CameraFactory.state.permissionAnswer = 'not-determined';
  const camera = createCamera();

  await camera.requestPermission();

  expect(await camera.getPermission()).toBe('denied');
});

test('reports a permission granted in system settings after a refusal', async () => {
  const camera = setUpAdapter({ permissionAnswer: 'denied' });
  await camera.requestPermission();

  NativeModules.CameraFactory.cameraPermissionStatus = 'authorized';

  expect(await camera.getPermission()).toBe('granted');
});
