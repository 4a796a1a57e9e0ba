import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import '../../../test/native/installNativeModules';
import { createMemoryStore } from '../../../dev/createMemoryStore';
import { createNetwork as createStandIn } from '../../../dev/services/createNetwork';
import { createNetwork } from '../createNetwork';

jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Unexpected request'));

const setUpAdapter = () => ({
  network: createNetwork(),
  setConnected: isConnected =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected }),
});

function setUpStandIn() {
  const controls = createMemoryStore({ isOffline: false });
  return {
    network: createStandIn({ controls }),
    setConnected: isConnected => controls.setState({ isOffline: !isConnected }),
  };
}

async function recordStatuses(network) {
  const statuses = [];
  const unsubscribe = network.subscribe(isOnline => statuses.push(isOnline));
  await waitFor(() => expect(statuses).not.toHaveLength(0));
  return { statuses, unsubscribe };
}

describe.each([
  ['adapter', setUpAdapter],
  ['stand-in', setUpStandIn],
])('Network contract: %s', (_name, setUp) => {
  test('reports the current status and then each change once', async () => {
    const { network, setConnected } = setUp();
    const { statuses } = await recordStatuses(network);

    [false, false, true].forEach(setConnected);

    expect(statuses).toEqual([true, false, true]);
  });

  test('reports nothing after unsubscribing', async () => {
    const { network, setConnected } = setUp();
    const { statuses, unsubscribe } = await recordStatuses(network);

    unsubscribe();
    setConnected(false);

    expect(statuses).toEqual([true]);
  });
});

test('treats an unknown status as online', async () => {
  const { network, setConnected } = setUpAdapter();
  const { statuses } = await recordStatuses(network);

  [false, null].forEach(setConnected);

  expect(statuses).toEqual([true, false, true]);
});

test('sends no reachability request', async () => {
  await recordStatuses(createNetwork());

  expect(fetch).not.toHaveBeenCalled();
});
