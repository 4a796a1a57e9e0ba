import { isEntitlementCacheValid } from '../../domain/entitlement';
import {
  entitlementCacheExpired,
  entitlementReceived,
  selectEntitlement,
} from '../slices/entitlementSlice';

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
      try {
        dispatch(cacheEntitlement(await billing.getEntitlement()));
      } catch {
        const cachedEntitlement = selectEntitlement(getState());
        if (!isEntitlementCacheValid(cachedEntitlement, clock.getNow())) {
          dispatch(entitlementCacheExpired());
        }
      }
    });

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
