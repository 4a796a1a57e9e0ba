import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import '../../test/native/installNativeModules';
import { createFakeServer } from '../../test/fakes/createFakeServer';
import { advanceTimers, enterText } from '../../test/interactions';
import { listContainerFiles } from '../../test/native/fileSystemModule';
import { registerApp } from '../registerApp';
import { createNativeServices } from '../services/createNativeServices';

let server;

jest.useFakeTimers({ now: new Date(2027, 0, 8, 8) });
jest.spyOn(AppRegistry, 'registerComponent');

beforeEach(() => {
  server = createFakeServer({ url: 'http://metro.test:8000' });
  global.WebSocket = jest.fn((url, _protocols, { headers }) =>
    server.createSocket(url, headers),
  );
});

// Jest evaluates index.js only once, so the other tests repeat its one statement.
const registerNewApp = () => registerApp(createNativeServices());

async function launchApp(runEntryPoint = registerNewApp) {
  runEntryPoint();
  const [, getComponent] = AppRegistry.registerComponent.mock.lastCall;
  const App = getComponent();
  await renderAsync(<App />);
  await screen.findByRole('button', { name: 'Get started' });
}

async function pressButtons(...names) {
  for (const name of names) {
    await fireEventAsync.press(await screen.findByRole('button', { name }));
    await advanceTimers(1000);
  }
}

async function completeOnboarding() {
  await pressButtons(
    'Get started',
    'I understand',
    'Continue',
    'Skip for now',
    'Turn on reminders',
  );
}

async function completeScan() {
  await pressButtons('Start scan', 'Open camera', 'Continue');
  for (let zoneIndex = 0; zoneIndex < 3; zoneIndex += 1) {
    await pressButtons('Take photo', 'Use photo');
  }
}

test('registers the name that the native projects start', () => {
  registerNewApp();

  expect(AppRegistry.registerComponent.mock.lastCall[0]).toBe('Whorl');
});

test('hides the launch screen once the state is read', async () => {
  await launchApp();

  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
});

test('schedules 12 weekly reminders after onboarding', async () => {
  await launchApp();
  await completeOnboarding();

  expect(NativeModules.NotifeeApiModule.state.triggers).toHaveLength(12);
});

test('completes a baseline scan from index.js', async () => {
  await launchApp(() => require('../../index'));
  await completeOnboarding();

  await completeScan();

  expect(
    await screen.findByText('Your photos show even coverage.'),
  ).toBeVisible();
  const uploadedImages = server.requests
    .filter(({ operation }) => operation === 'upload')
    .map(({ body }) => JSON.parse(Buffer.from(body)));
  expect(uploadedImages).toEqual(Array(3).fill({ width: 768, height: 1024 }));
});

test('leaves no file on the phone after an erase', async () => {
  await launchApp();
  await completeOnboarding();
  await completeScan();
  expect(listContainerFiles()).toHaveLength(6);

  await pressButtons('Done', 'Settings', /Erase all my data/);
  await enterText('Type ERASE to confirm', 'ERASE');
  await pressButtons('Erase everything');

  await screen.findByRole('button', { name: 'Get started' });
  expect(listContainerFiles()).toEqual([]);
});

test('asks the store for the entitlement at launch', async () => {
  await launchApp();

  expect(NativeModules.AppStoreBilling.listEntitlements).toHaveBeenCalled();
});

test('does not ask the store from the development entry point', async () => {
  await launchApp(() => require('../../dev/phone'));

  expect(NativeModules.AppStoreBilling.listEntitlements).not.toHaveBeenCalled();
});
