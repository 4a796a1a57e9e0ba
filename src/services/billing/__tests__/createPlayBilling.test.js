import { NativeModules } from 'react-native';
import '../../../../test/native/installNativeModules';
import {
  createPurchase,
  REGULAR_OFFER,
} from '../../../../test/native/billingModules';
import { createPlayBilling } from '../createPlayBilling';

jest.mock('../../../utils/logError');

const { PlayBilling } = NativeModules;
const billing = createPlayBilling();

function setPurchase(overrides) {
  PlayBilling.listPurchases.mockResolvedValue([createPurchase(overrides)]);
}

test('buys the trial offer when the user is eligible', async () => {
  await billing.purchase();

  expect(PlayBilling.purchase).toHaveBeenCalledWith(
    'app.whorl.tracker.plus.monthly',
    'trial-token',
  );
});

test('does not offer another base plan as the monthly one', async () => {
  PlayBilling.listOffers.mockResolvedValue([
    { ...REGULAR_OFFER, basePlanId: 'yearly' },
  ]);

  await expect(billing.getOffer()).rejects.toThrow('no base plan "monthly"');
});

test('acknowledges a purchase that it finds on a refresh', async () => {
  setPurchase({ isAcknowledged: false });

  await billing.getEntitlement();

  expect(PlayBilling.acknowledgePurchase).toHaveBeenCalledWith(
    'purchase-token',
  );
});

test.each([{ isAcknowledged: true }, { state: 'pending' }])(
  'does not acknowledge a purchase with %j',
  async overrides => {
    setPurchase(overrides);

    await billing.getEntitlement();

    expect(PlayBilling.acknowledgePurchase).not.toHaveBeenCalled();
  },
);

test('keeps Whorl Plus when the acknowledgement fails', async () => {
  setPurchase({ isAcknowledged: false });
  PlayBilling.acknowledgePurchase.mockRejectedValue(new Error('Offline'));

  expect(await billing.getEntitlement()).toMatchObject({ pro: true });
});

test('grants nothing for another product', async () => {
  setPurchase({ productIds: ['other'] });

  expect(await billing.getEntitlement()).toMatchObject({ pro: false });
});

test('rejects a completed flow that Play lists no purchase for', async () => {
  PlayBilling.purchase.mockResolvedValue({ isCancelled: false });

  await expect(billing.purchase()).rejects.toThrow('lists no purchase');
});
