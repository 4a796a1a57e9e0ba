import { readFileSync } from 'node:fs';
import { NativeModules } from 'react-native';
import '../../../../test/native/installNativeModules';
import {
  createProduct,
  createTransaction,
} from '../../../../test/native/billingModules';
import { createAppStoreBilling } from '../createAppStoreBilling';
import { PRODUCT_ID } from '../subscription';

const { AppStoreBilling } = NativeModules;
const billing = createAppStoreBilling({
  clock: { getNow: () => new Date('2027-01-08T15:00:00Z') },
});

function setTransaction(overrides) {
  AppStoreBilling.listEntitlements.mockResolvedValue([
    createTransaction(overrides),
  ]);
}

test('reports a trial with its end', async () => {
  setTransaction({ isIntroductory: true });

  expect(await billing.getEntitlement()).toEqual({
    pro: true,
    inTrial: true,
    expiresAt: '2027-01-11T15:00:00.000Z',
  });
});

test('keeps Whorl Plus without an expiry in the grace period', async () => {
  setTransaction({ expirationTime: Date.parse('2027-01-07T15:00:00Z') });

  expect(await billing.getEntitlement()).toEqual({
    pro: true,
    inTrial: false,
    expiresAt: null,
  });
});

test.each([{ isVerified: false }, { productId: 'other' }])(
  'grants nothing for a transaction with %j',
  async overrides => {
    setTransaction(overrides);

    expect(await billing.getEntitlement()).toMatchObject({ pro: false });
  },
);

test('rejects an unverified purchase', async () => {
  AppStoreBilling.purchase.mockResolvedValue({
    status: 'purchased',
    transaction: createTransaction({ isVerified: false }),
  });

  await expect(billing.purchase()).rejects.toThrow('unverified');
});

test('offers no trial when the product has none', async () => {
  AppStoreBilling.getProduct.mockResolvedValue(
    createProduct({ freeTrialDayCount: 0 }),
  );

  expect(await billing.getOffer()).toMatchObject({ hasTrial: false });
});

test.each([
  ['getEntitlement', 0],
  ['restore', 1],
])('%s prompts for a sync %i times', async (methodName, syncCount) => {
  await billing[methodName]();

  expect(AppStoreBilling.syncTransactions).toHaveBeenCalledTimes(syncCount);
});

test('the StoreKit configuration has the product with its trial', () => {
  const configuration = JSON.parse(readFileSync('ios/Whorl.storekit', 'utf8'));

  expect(configuration.subscriptionGroups[0].subscriptions[0]).toMatchObject({
    productID: PRODUCT_ID,
    introductoryOffer: { paymentMode: 'free', subscriptionPeriod: 'P3D' },
  });
});
