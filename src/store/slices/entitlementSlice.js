import { createSlice } from '@reduxjs/toolkit';
import { classifySubscription } from '../../domain/entitlement';

const initialState = {
  pro: false,
  inTrial: false,
  expiresAt: null,
  checkedAt: null,
  // The stores report an ended subscription and none at all in the same way.
  hasSubscribed: false,
  isCacheExpired: false,
};

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementReceived(state, { payload }) {
      const { pro, inTrial, expiresAt, checkedAt } = payload;
      return {
        pro,
        inTrial,
        expiresAt,
        checkedAt,
        hasSubscribed: state.hasSubscribed || pro || expiresAt !== null,
        isCacheExpired: false,
      };
    },
    entitlementCacheExpired(state) {
      state.isCacheExpired = true;
    },
  },
});

export const { entitlementCacheExpired, entitlementReceived } =
  entitlementSlice.actions;

export const selectEntitlement = state => state.entitlement;
export const selectSubscriptionStatus = state =>
  classifySubscription(state.entitlement);

export default entitlementSlice.reducer;
