import { createSelector } from '@reduxjs/toolkit';
import { selectSubscriptionStatus } from '../slices/entitlementSlice';
import { selectScoredScans } from './scans';

/** The one selector that decides what needs Whorl Plus. */
export const selectAccess = createSelector(
  [selectSubscriptionStatus, selectScoredScans],
  (status, scoredScans) => {
    const hasPlus = status === 'trial' || status === 'paid';
    const paidScanIds = new Set(
      scoredScans.filter(scan => !scan.isBaseline).map(scan => scan.id),
    );
    return {
      hasPlus,
      canStartScan: hasPlus || scoredScans.length === 0,
      isScanLocked: scanId => !hasPlus && paidScanIds.has(scanId),
    };
  },
);
