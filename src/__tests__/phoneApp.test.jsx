import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import '../../test/native/installNativeModules';
import { createFakeServer } from '../../test/fakes/createFakeServer';
import { listContainerFiles } from '../../test/native/fileSystemModule';

let server;

jest.useFakeTimers({ now: new Date(2027, 0, 8, 8) });
jest.spyOn(AppRegistry, 'registerComponent');

function loadEntryPoint(modulePath) {
  require(modulePath);
  const [appName, getComponent] = AppRegistry.registerComponent.mock.lastCall;
  return { appName, App: getComponent() };
}

const releaseEntry = loadEntryPoint('../../index');
const developmentEntry = loadEntryPoint('../../dev/phone');

beforeEach(() => {
  server = createFakeServer({ url: 'http://metro.test:8000' });
  global.WebSocket = jest.fn((url, _protocols, { headers }) =>
    server.createSocket(url, headers),
  );
});

async function pressButtons(...names) {
  for (const name of names) {
    await fireEventAsync.press(await screen.findByRole('button', { name }));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

async function completeOnboarding({ App } = releaseEntry) {
  await renderAsync(<App />);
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
  expect(releaseEntry.appName).toBe('Whorl');
});

test('hides the launch screen once the state is read', async () => {
  await renderAsync(<releaseEntry.App />);

  await screen.findByRole('button', { name: 'Get started' });

  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
});

test('schedules 12 weekly reminders after onboarding', async () => {
  await completeOnboarding();

  expect(NativeModules.NotifeeApiModule.state.triggers).toHaveLength(12);
});

test('completes a baseline scan with the native adapters', async () => {
  await completeOnboarding();

  await completeScan();

  expect(await screen.findByText('Your photos show even cover.')).toBeVisible();
  const uploadedImages = server.requests
    .filter(({ operation }) => operation === 'upload')
    .map(({ body }) => JSON.parse(Buffer.from(body)));
  expect(uploadedImages).toEqual(Array(3).fill({ width: 768, height: 1024 }));
});

test('leaves no file on the phone after an erase', async () => {
  await completeOnboarding();
  await completeScan();
  expect(listContainerFiles()).toHaveLength(6);

  await pressButtons('Done', 'Settings', /Erase all my data/);
  await fireEventAsync.changeText(
    screen.getByLabelText('Type ERASE to confirm'),
    'ERASE',
  );
  await pressButtons('Erase everything');

  await screen.findByRole('button', { name: 'Get started' });
  expect(listContainerFiles()).toEqual([]);
});

test.each([
  ['index.js', 1, releaseEntry],
  ['dev/phone', 0, developmentEntry],
])('%s asks the store %i times at launch', async (_name, count, { App }) => {
  await renderAsync(<App />);

  await screen.findByRole('button', { name: 'Get started' });

  expect(NativeModules.AppStoreBilling.listEntitlements).toHaveBeenCalledTimes(
    count,
  );
});
