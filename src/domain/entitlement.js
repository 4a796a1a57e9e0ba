export const TRIAL_DAYS = 3;
const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** Whether the cached entitlement still applies while the store is unreachable. */
export function isEntitlementCacheValid({ checkedAt }, now) {
  return (
    checkedAt !== null &&
    now.getTime() - Date.parse(checkedAt) <= CACHE_LIFETIME_MS
  );
}

/** Whether a cached subscription has passed its expiry or the cache's lifetime. */
export function isSubscriptionStale(entitlement, now) {
  const { pro, expiresAt } = entitlement;
  const hasPeriodEnded = expiresAt !== null && new Date(expiresAt) <= now;
  return pro && (hasPeriodEnded || !isEntitlementCacheValid(entitlement, now));
}

/**
 * `unconfirmed` is a subscription whose cache expired before the store answered.
 *
 * @returns {'free' | 'trial' | 'paid' | 'expired' | 'unconfirmed'}
 */
export function classifySubscription(entitlement) {
  if (!entitlement.pro) {
    return entitlement.hasSubscribed ? 'expired' : 'free';
  }
  if (entitlement.isCacheExpired) {
    return 'unconfirmed';
  }
  return entitlement.inTrial ? 'trial' : 'paid';
}
