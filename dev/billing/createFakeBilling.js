import dayjs from 'dayjs';
import { TRIAL_DAYS } from '../../src/domain/entitlement';
import { createMemoryStore } from '../createMemoryStore';

export const DEFAULT_BILLING_CONTROLS = {
  /** 'free', 'trial', 'paid' or 'expired'. */
  entitlement: 'free',
  /** 'success', 'cancel', 'pending', 'failure' or 'unreachable'. */
  billingOutcome: 'success',
  /** Whether a new subscriber gets the trial. */
  hasTrial: true,
};

const DAYS_UNTIL_EXPIRY = { trial: TRIAL_DAYS, paid: 30, expired: -1 };

/**
 * An app store that follows `controls`. Changing `entitlement` there simulates
 * an approval, a renewal or an expiry.
 *
 * @returns {import('../../src/services/types').Billing & {controls: object}}
 */
export function createFakeBilling({
  clock,
  controls = createMemoryStore(DEFAULT_BILLING_CONTROLS),
}) {
  function assertReachable() {
    if (controls.getState().billingOutcome === 'unreachable') {
      throw new Error('The store is unreachable');
    }
  }

  // As in the real stores, only a first subscription includes the trial.
  function isEligibleForTrial() {
    const { entitlement, hasTrial } = controls.getState();
    return hasTrial && entitlement === 'free';
  }

  async function getOffer() {
    assertReachable();
    return { localizedPrice: '$6.99', hasTrial: isEligibleForTrial() };
  }

  async function getEntitlement() {
    assertReachable();
    const { entitlement } = controls.getState();
    if (entitlement === 'free') {
      return { pro: false, inTrial: false, expiresAt: null };
    }
    return {
      pro: entitlement !== 'expired',
      inTrial: entitlement === 'trial',
      expiresAt: dayjs(clock.getNow())
        .add(DAYS_UNTIL_EXPIRY[entitlement], 'day')
        .toISOString(),
    };
  }

  async function purchase() {
    assertReachable();
    switch (controls.getState().billingOutcome) {
      case 'failure':
        throw new Error('The payment was declined');
      case 'cancel':
        return { status: 'cancelled', entitlement: null };
      case 'pending':
        return { status: 'pending', entitlement: null };
      default:
        controls.setState({
          entitlement: isEligibleForTrial() ? 'trial' : 'paid',
        });
        return { status: 'purchased', entitlement: await getEntitlement() };
    }
  }

  function subscribe(listener) {
    return controls.subscribe((state, previousState) => {
      if (state.entitlement !== previousState.entitlement) {
        listener();
      }
    });
  }

  return {
    controls,
    getOffer,
    getEntitlement,
    purchase,
    restore: getEntitlement,
    subscribe,
    openSubscriptionSettings: async () => assertReachable(),
  };
}
