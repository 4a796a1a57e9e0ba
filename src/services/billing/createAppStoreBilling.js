import { Linking, NativeModules } from 'react-native';
import { TRIAL_DAYS } from '../../domain/entitlement';
import {
  FREE_ENTITLEMENT,
  PRODUCT_ID,
  subscribeToPurchaseChanges,
} from './subscription';

const SUBSCRIPTION_SETTINGS_URL =
  'https://apps.apple.com/account/subscriptions';

const grantsPlus = ({ productId, isVerified }) =>
  productId === PRODUCT_ID && isVerified;

/**
 * Billing over `ios/Whorl/AppStoreBilling.swift`.
 *
 * @returns {import('../types').Billing}
 */
export function createAppStoreBilling({ clock }) {
  const { AppStoreBilling } = NativeModules;

  function createEntitlement({ isIntroductory, expirationTime }) {
    // In a billing grace period the subscription is active after its expiration time.
    const isExpiryKnown = expirationTime > clock.getNow().getTime();
    return {
      pro: true,
      inTrial: isIntroductory && isExpiryKnown,
      expiresAt: isExpiryKnown ? new Date(expirationTime).toISOString() : null,
    };
  }

  async function getOffer() {
    const product = await AppStoreBilling.getProduct(PRODUCT_ID);
    return {
      localizedPrice: product.displayPrice,
      hasTrial:
        product.isEligibleForIntroOffer &&
        product.freeTrialDayCount === TRIAL_DAYS,
    };
  }

  async function getEntitlement() {
    const transactions = await AppStoreBilling.listEntitlements();
    const transaction = transactions.find(grantsPlus);
    return transaction ? createEntitlement(transaction) : FREE_ENTITLEMENT;
  }

  async function purchase() {
    const { status, transaction } = await AppStoreBilling.purchase(PRODUCT_ID);
    if (status !== 'purchased') {
      return { status, entitlement: null };
    }
    if (!grantsPlus(transaction)) {
      throw new Error(`The transaction for "${PRODUCT_ID}" is unverified.`);
    }
    return { status, entitlement: createEntitlement(transaction) };
  }

  async function restore() {
    // This prompts for the Apple Account's password, so only Restore calls it.
    await AppStoreBilling.syncTransactions();
    return getEntitlement();
  }

  return {
    getOffer,
    getEntitlement,
    purchase,
    restore,
    subscribe: listener =>
      subscribeToPurchaseChanges(AppStoreBilling, listener),
    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URL),
  };
}
