import { createScan } from '../../../../test/factories';
import { setUpStore } from '../../../../test/launchStore';
import { selectAccess } from '../../selectors/access';
import { selectSubscriptionStatus } from '../../slices/entitlementSlice';
import { selectAllScans } from '../../slices/scansSlice';
import { selectToast } from '../../slices/sessionSlice';
import { purchasePlus, refreshEntitlement } from '../subscription';

const scans = [createScan({ localDate: '2027-01-01' }), createScan()];

/** Refreshes a subscription that the store last confirmed on 8 January at 09:00 UTC. */
async function refreshSubscription(controls, now = '2027-01-08T10:00:00Z') {
  const context = await setUpStore({ scans, hasPlus: true });
  context.services.billing.controls.setState(controls);
  context.services.clock.setNow(now);
  await context.store.dispatch(refreshEntitlement());
  return context;
}

test('replaces a fresh cache with the answer from the store', async () => {
  const { store } = await refreshSubscription({ entitlement: 'free' });

  expect(selectSubscriptionStatus(store.getState())).toBe('expired');
});

test('deletes no scan when the subscription expires', async () => {
  const { store } = await refreshSubscription({ entitlement: 'expired' });

  expect(selectAllScans(store.getState())).toEqual(scans);
});

test('says that Whorl Plus has ended', async () => {
  const { store } = await refreshSubscription({ entitlement: 'expired' });

  expect(selectToast(store.getState()).message).toBe(
    'Whorl Plus has ended. Nothing was deleted.',
  );
});

test('does not announce an earlier expiry again', async () => {
  const { store } = await setUpStore({ entitlement: { hasSubscribed: true } });

  await store.dispatch(refreshEntitlement());

  expect(selectToast(store.getState())).toBeNull();
});

describe('while the store is unreachable', () => {
  const controls = { entitlement: 'paid', billingOutcome: 'unreachable' };

  test('honours the cache for 7 days', async () => {
    const { store } = await refreshSubscription(
      controls,
      '2027-01-15T09:00:00Z',
    );

    expect(selectAccess(store.getState()).hasPlus).toBe(true);
  });

  test('stops honouring the cache after 7 days', async () => {
    const { store } = await refreshSubscription(
      controls,
      '2027-01-15T09:00:01Z',
    );

    expect(selectAccess(store.getState()).hasPlus).toBe(false);
  });

  test('unlocks again as soon as the store answers', async () => {
    const { store, services } = await refreshSubscription(
      controls,
      '2027-02-01T09:00:00Z',
    );
    services.billing.controls.setState({ billingOutcome: 'success' });

    await store.dispatch(refreshEntitlement());

    expect(selectAccess(store.getState()).hasPlus).toBe(true);
  });
});

test('does not let a slow earlier answer replace a purchase', async () => {
  const { store, services } = await setUpStore();
  const freeEntitlement = await services.billing.getEntitlement();
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValue(
      new Promise(resolve => setImmediate(resolve, freeEntitlement)),
    );

  await Promise.all([
    store.dispatch(refreshEntitlement()),
    store.dispatch(purchasePlus()),
  ]);

  expect(selectSubscriptionStatus(store.getState())).toBe('trial');
});
