import { DeviceEventEmitter, NativeModules } from 'react-native';
import '../../../../test/native/installNativeModules';
import { createFakeBilling } from '../../../../dev/billing/createFakeBilling';
import {
  createProduct,
  createPurchase,
  REGULAR_OFFER,
} from '../../../../test/native/billingModules';
import { createAppStoreBilling } from '../createAppStoreBilling';
import { createPlayBilling } from '../createPlayBilling';

const { AppStoreBilling, PlayBilling } = NativeModules;
const clock = { getNow: () => new Date('2027-01-08T15:00:00Z') };

function rejectEveryCall(nativeModule) {
  Object.values(nativeModule)
    .filter(jest.isMockFunction)
    .forEach(method => method.mockRejectedValue(new Error('unreachable')));
}

const emitChange = () => DeviceEventEmitter.emit('purchasesChanged');

const setUpAppStore = () => ({
  billing: createAppStoreBilling({ clock }),
  removeTrial: () =>
    AppStoreBilling.getProduct.mockResolvedValue(
      createProduct({ isEligibleForIntroOffer: false }),
    ),
  cancelPurchase: () =>
    AppStoreBilling.purchase.mockResolvedValue({ status: 'cancelled' }),
  deferPurchase: () =>
    AppStoreBilling.purchase.mockResolvedValue({ status: 'pending' }),
  disconnectStore: () => rejectEveryCall(AppStoreBilling),
  emitChange,
});

const setUpPlay = () => ({
  billing: createPlayBilling(),
  removeTrial: () => PlayBilling.listOffers.mockResolvedValue([REGULAR_OFFER]),
  cancelPurchase: () =>
    PlayBilling.purchase.mockResolvedValue({ isCancelled: true }),
  deferPurchase() {
    PlayBilling.purchase.mockResolvedValue({ isCancelled: false });
    PlayBilling.listPurchases.mockResolvedValue([
      createPurchase({ state: 'pending' }),
    ]);
  },
  disconnectStore: () => rejectEveryCall(PlayBilling),
  emitChange,
});

function setUpStandIn() {
  const billing = createFakeBilling({ clock });
  const { setState } = billing.controls;
  return {
    billing,
    removeTrial: () => setState({ hasTrial: false }),
    cancelPurchase: () => setState({ billingOutcome: 'cancel' }),
    deferPurchase: () => setState({ billingOutcome: 'pending' }),
    disconnectStore: () => setState({ billingOutcome: 'unreachable' }),
    emitChange: () => setState({ entitlement: 'paid' }),
  };
}

describe.each([
  ['App Store adapter', setUpAppStore],
  ['Play adapter', setUpPlay],
  ['stand-in', setUpStandIn],
])('Billing contract: %s', (_name, setUp) => {
  test('offers the monthly price with a trial to a new user', async () => {
    expect(await setUp().billing.getOffer()).toEqual({
      localizedPrice: '$6.99',
      hasTrial: true,
    });
  });

  test('offers no trial to an ineligible user', async () => {
    const { billing, removeTrial } = setUp();
    removeTrial();

    expect(await billing.getOffer()).toMatchObject({ hasTrial: false });
  });

  test('grants nothing before a purchase', async () => {
    expect(await setUp().billing.getEntitlement()).toEqual({
      pro: false,
      inTrial: false,
      expiresAt: null,
    });
  });

  test('grants Whorl Plus with a purchase', async () => {
    expect(await setUp().billing.purchase()).toMatchObject({
      status: 'purchased',
      entitlement: { pro: true },
    });
  });

  test('restores an earlier purchase', async () => {
    const { billing } = setUp();
    await billing.purchase();

    expect(await billing.restore()).toMatchObject({ pro: true });
  });

  test('grants nothing for a cancelled purchase', async () => {
    const { billing, cancelPurchase } = setUp();
    cancelPurchase();

    expect(await billing.purchase()).toEqual({
      status: 'cancelled',
      entitlement: null,
    });
  });

  test('grants nothing for a pending purchase', async () => {
    const { billing, deferPurchase } = setUp();
    deferPurchase();

    expect(await billing.purchase()).toEqual({
      status: 'pending',
      entitlement: null,
    });
  });

  test.each(['getOffer', 'getEntitlement', 'purchase', 'restore'])(
    '%s rejects while the store is unreachable',
    async methodName => {
      const { billing, disconnectStore } = setUp();
      disconnectStore();

      await expect(billing[methodName]()).rejects.toThrow('unreachable');
    },
  );

  test('reports a change made outside the app', () => {
    const store = setUp();
    const listener = jest.fn();
    store.billing.subscribe(listener);

    store.emitChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
