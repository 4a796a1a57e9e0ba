// Importing this file fakes the native side of every library, so that the
// libraries' own JavaScript runs in a test. Import it before any adapter.
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { NativeModules } from 'react-native';
import { createAppStoreModule, createPlayModule } from './billingModules';
import { createCameraFactory } from './cameraFactory';
import { createDeviceModules } from './deviceModules';
import { createFileSystemModule } from './fileSystemModule';
import { createMediaModules } from './mediaModules';
import { createNotifeeModule } from './notifeeModule';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: name => require('react-native').NativeModules[name],
  },
  callback: handler => ({ f: handler }),
  getHostComponent: name => name,
}));

// A library keeps the object that it imported, so each test refills the same one.
function resetNativeModules() {
  const modules = {
    AppStoreBilling: createAppStoreModule(),
    CameraFactory: createCameraFactory(),
    NotifeeApiModule: createNotifeeModule(),
    PlayBilling: createPlayModule(),
    ReactNativeFs: createFileSystemModule(),
    ...createDeviceModules(),
    ...createMediaModules(),
  };
  for (const [name, nativeModule] of Object.entries(modules)) {
    NativeModules[name] ??= { addListener() {}, removeListeners() {} };
    Object.assign(NativeModules[name], nativeModule);
  }
  createAsyncStorage('whorl').clear();
}

resetNativeModules();
beforeEach(resetNativeModules);
