import {
  isEntitlementCacheValid,
  isSubscriptionStale,
} from '../../domain/entitlement';
import { selectAccess } from '../selectors/access';
import {
  entitlementCacheExpired,
  entitlementReceived,
  selectEntitlement,
  selectSubscriptionStatus,
} from '../slices/entitlementSlice';
import { toastShown } from '../slices/sessionSlice';

// A paid screen closes when access ends, and the toast gives the reason.
const EXPIRY_MESSAGES = {
  expired: 'Whorl Plus has ended. Nothing was deleted.',
  unconfirmed: 'Whorl Plus is paused until the store can confirm it.',
};

const cacheEntitlement =
  entitlement =>
  (dispatch, _getState, { clock }) => {
    const checkedAt = clock.getNow().toISOString();
    dispatch(entitlementReceived({ ...entitlement, checkedAt }));
  };

/** Asks the store, and applies the cache rule when the store is unreachable. */
export const refreshEntitlement =
  () =>
  (dispatch, getState, { billing, billingQueue, clock }) =>
    billingQueue.runJob(async () => {
      const hadPlus = selectAccess(getState()).hasPlus;
      try {
        dispatch(cacheEntitlement(await billing.getEntitlement()));
      } catch {
        const cachedEntitlement = selectEntitlement(getState());
        if (!isEntitlementCacheValid(cachedEntitlement, clock.getNow())) {
          dispatch(entitlementCacheExpired());
        }
      }
      const expiryMessage =
        EXPIRY_MESSAGES[selectSubscriptionStatus(getState())];
      if (hadPlus && expiryMessage) {
        dispatch(toastShown(expiryMessage));
      }
    });

/** The stores send no event when a subscription expires or when they become reachable. */
export const refreshStaleSubscription =
  () =>
  (dispatch, getState, { clock }) => {
    if (isSubscriptionStale(selectEntitlement(getState()), clock.getNow())) {
      dispatch(refreshEntitlement());
    }
  };

/** Resolves with `purchased`, `cancelled` or `pending`. */
export const purchasePlus =
  () =>
  (dispatch, _getState, { billing, billingQueue }) =>
    billingQueue.runJob(async () => {
      const { status, entitlement } = await billing.purchase();
      if (entitlement) {
        dispatch(cacheEntitlement(entitlement));
      }
      return status;
    });

/** Resolves with whether the store account has an active subscription. */
export const restorePurchases =
  () =>
  (dispatch, _getState, { billing, billingQueue }) =>
    billingQueue.runJob(async () => {
      const entitlement = await billing.restore();
      dispatch(cacheEntitlement(entitlement));
      return entitlement.pro;
    });
