import { act, renderAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createScan } from '../../../test/factories';
import { advanceTimers } from '../../../test/interactions';
import { setUpStore } from '../../../test/launchStore';
import { setAppState } from '../../../test/setAppState';
import AppLifecycle from '../../components/launch/AppLifecycle';
import { ServicesContext } from '../../context/ServicesContext';
import { selectIsOnboarded } from '../../store/slices/deviceSlice';
import { selectSubscriptionStatus } from '../../store/slices/entitlementSlice';
import { selectScanById } from '../../store/slices/scansSlice';
import {
  selectNotificationPermission,
  selectToday,
} from '../../store/slices/sessionSlice';
import { purchasePlus } from '../../store/thunks/subscription';

jest.useFakeTimers();

const scans = [createScan({ id: 'scan', status: 'pending' })];

async function launchApp({
  isOnline = true,
  isReachable = true,
  ...options
} = {}) {
  const context = await setUpStore(options);
  context.services.network.setOnline(isOnline);
  context.server.isReachable = isReachable;
  await renderAsync(
    <ServicesContext value={context.services}>
      <Provider store={context.store}>
        <AppLifecycle />
      </Provider>
    </ServicesContext>,
  );
  return context;
}

const getScanStatus = store => selectScanById(store.getState(), 'scan').status;

describe('a pending scan', () => {
  test('is sent at launch', async () => {
    const { store } = await launchApp({ scans });

    expect(getScanStatus(store)).toBe('complete');
  });

  test('is sent on reconnection', async () => {
    const { store, services } = await launchApp({ scans, isOnline: false });

    await act(async () => services.network.setOnline(true));

    expect(getScanStatus(store)).toBe('complete');
  });

  test('is sent on foreground', async () => {
    const { store, server } = await launchApp({ scans, isReachable: false });
    server.isReachable = true;

    await setAppState('active');

    expect(getScanStatus(store)).toBe('complete');
  });

  test('is sent again after delays that double up to a minute', async () => {
    const { server } = await launchApp({ scans, isReachable: false });
    const retrySeconds = [];

    for (let second = 1; second <= 200; second += 1) {
      server.requests = [];
      await advanceTimers(1000);
      retrySeconds.push(...server.requests.map(() => second));
    }

    expect(retrySeconds).toEqual([2, 6, 14, 30, 62, 122, 182]);
  });
});

test('retries an unfinished erase until the server confirms it', async () => {
  const { store, server } = await launchApp({
    device: { eraseStep: 'server' },
    isReachable: false,
  });
  server.isReachable = true;

  await advanceTimers(2000);

  expect(selectIsOnboarded(store.getState())).toBe(false);
});

test('changes the date at midnight while the app is open', async () => {
  const { store, services } = await launchApp();
  services.clock.setNow('2027-01-09T00:00:00');

  await advanceTimers(60_000);

  expect(selectToday(store.getState())).toBe('2027-01-09');
});

test('changes the date on foreground', async () => {
  const { store, services } = await launchApp();
  services.clock.setNow('2027-01-11T08:00:00');

  await setAppState('active');

  expect(selectToday(store.getState())).toBe('2027-01-11');
});

test('rereads the notification permission on foreground', async () => {
  const { store, services } = await launchApp();
  services.reminders.setPermission('denied');

  await setAppState('active');

  expect(selectNotificationPermission(store.getState())).toBe('denied');
});

test('applies a purchase that is approved while the app is open', async () => {
  const { store, services } = await launchApp();

  await act(async () =>
    services.billing.controls.setState({ entitlement: 'paid' }),
  );

  expect(selectSubscriptionStatus(store.getState())).toBe('paid');
});

test('ends a trial that expires while the app is open', async () => {
  const { store, services } = await launchApp();
  await act(() => store.dispatch(purchasePlus()));
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockResolvedValue({ pro: false, inTrial: false, expiresAt: null });
  services.clock.setNow('2027-01-11T10:00:00');

  await advanceTimers(60_000);

  expect(selectSubscriptionStatus(store.getState())).toBe('expired');
});

test('does not poll the store during a trial', async () => {
  const { store, services } = await launchApp();
  await act(() => store.dispatch(purchasePlus()));
  jest.spyOn(services.billing, 'getEntitlement');
  services.clock.setNow('2027-01-11T09:59:00');

  await advanceTimers(60_000);

  expect(services.billing.getEntitlement).not.toHaveBeenCalled();
});

test('confirms a paused subscription on reconnection', async () => {
  const { store, services } = await launchApp({ isOnline: false });
  const { controls } = services.billing;
  await act(async () => controls.setState({ entitlement: 'paid' }));
  controls.setState({ billingOutcome: 'unreachable' });
  services.clock.setNow('2027-01-20T10:00:00');
  await setAppState('active');
  expect(selectSubscriptionStatus(store.getState())).toBe('unconfirmed');
  controls.setState({ billingOutcome: 'success' });

  await act(async () => services.network.setOnline(true));

  expect(selectSubscriptionStatus(store.getState())).toBe('paid');
});
