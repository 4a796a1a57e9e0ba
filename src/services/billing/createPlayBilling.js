import { Linking, NativeModules } from 'react-native';
import { TRIAL_DAYS } from '../../domain/entitlement';
import { logError } from '../../utils/logError';
import {
  FREE_ENTITLEMENT,
  PRODUCT_ID,
  subscribeToPurchaseChanges,
} from './subscription';

const BASE_PLAN_ID = 'monthly';
const SUBSCRIPTION_SETTINGS_URL = `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=app.whorl.tracker`;

// A Play purchase has neither a trial flag nor an expiry.
const PLUS_ENTITLEMENT = { pro: true, inTrial: false, expiresAt: null };

function isTrialOffer({ pricingPhases }) {
  const [{ priceAmountMicros, billingPeriod }] = pricingPhases;
  return (
    pricingPhases.length === 2 &&
    priceAmountMicros === 0 &&
    billingPeriod === `P${TRIAL_DAYS}D`
  );
}

const isRegularOffer = ({ pricingPhases }) => pricingPhases.length === 1;

/**
 * Billing over `PlayBillingModule.kt`.
 *
 * @returns {import('../types').Billing}
 */
export function createPlayBilling() {
  const { PlayBilling } = NativeModules;

  // Play lists only the offers that this user is eligible for.
  async function findOffer() {
    const allOffers = await PlayBilling.listOffers(PRODUCT_ID);
    const offers = allOffers.filter(
      ({ basePlanId }) => basePlanId === BASE_PLAN_ID,
    );
    const offer = offers.find(isTrialOffer) ?? offers.find(isRegularOffer);
    if (!offer) {
      throw new Error(`"${PRODUCT_ID}" has no base plan "${BASE_PLAN_ID}".`);
    }
    return offer;
  }

  async function findPurchase(state) {
    const purchases = await PlayBilling.listPurchases();
    return purchases.find(
      candidate =>
        candidate.state === state && candidate.productIds.includes(PRODUCT_ID),
    );
  }

  async function getOffer() {
    const offer = await findOffer();
    return {
      localizedPrice: offer.pricingPhases.at(-1).formattedPrice,
      hasTrial: isTrialOffer(offer),
    };
  }

  async function getEntitlement() {
    const activePurchase = await findPurchase('purchased');
    if (!activePurchase) {
      return FREE_ENTITLEMENT;
    }
    if (!activePurchase.isAcknowledged) {
      // Play refunds it after 3 days otherwise. Every launch and foreground retries.
      await PlayBilling.acknowledgePurchase(activePurchase.purchaseToken).catch(
        error => logError('Failed to acknowledge the purchase', error),
      );
    }
    return PLUS_ENTITLEMENT;
  }

  async function purchase() {
    const { offerToken } = await findOffer();
    const { isCancelled } = await PlayBilling.purchase(PRODUCT_ID, offerToken);
    if (isCancelled) {
      return { status: 'cancelled', entitlement: null };
    }
    const entitlement = await getEntitlement();
    if (entitlement.pro) {
      return { status: 'purchased', entitlement };
    }
    if (await findPurchase('pending')) {
      return { status: 'pending', entitlement: null };
    }
    throw new Error(`Play lists no purchase of "${PRODUCT_ID}".`);
  }

  return {
    getOffer,
    getEntitlement,
    purchase,
    restore: getEntitlement,
    subscribe: listener => subscribeToPurchaseChanges(PlayBilling, listener),
    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URL),
  };
}
