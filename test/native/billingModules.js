const PRODUCT_ID = 'app.whorl.tracker.plus.monthly';

const MONTHLY_PHASE = {
  billingPeriod: 'P1M',
  formattedPrice: '$6.99',
  priceAmountMicros: 6_990_000,
};
const TRIAL_PHASE = {
  billingPeriod: 'P3D',
  formattedPrice: 'Free',
  priceAmountMicros: 0,
};

export const REGULAR_OFFER = {
  basePlanId: 'monthly',
  offerToken: 'regular-token',
  pricingPhases: [MONTHLY_PHASE],
};
const TRIAL_OFFER = {
  basePlanId: 'monthly',
  offerToken: 'trial-token',
  pricingPhases: [TRIAL_PHASE, MONTHLY_PHASE],
};

export function createProduct(overrides) {
  return {
    displayPrice: '$6.99',
    isEligibleForIntroOffer: true,
    freeTrialDayCount: 3,
    ...overrides,
  };
}

export function createTransaction(overrides) {
  return {
    productId: PRODUCT_ID,
    isVerified: true,
    isIntroductory: true,
    expirationTime: Date.parse('2027-01-11T15:00:00Z'),
    ...overrides,
  };
}

export function createPurchase(overrides) {
  return {
    productIds: [PRODUCT_ID],
    purchaseToken: 'purchase-token',
    state: 'purchased',
    isAcknowledged: false,
    ...overrides,
  };
}

/** AppStoreBilling.swift, for an account without a subscription whose purchase succeeds. */
export function createAppStoreModule() {
  const transactions = [];

  return {
    getProduct: jest.fn().mockResolvedValue(createProduct()),
    listEntitlements: jest.fn(async () => transactions),
    syncTransactions: jest.fn().mockResolvedValue(),
    purchase: jest.fn(async productId => {
      const transaction = createTransaction({ productId });
      transactions.push(transaction);
      return { status: 'purchased', transaction };
    }),
  };
}

/** PlayBillingModule.kt, for an account without a subscription whose purchase succeeds. */
export function createPlayModule() {
  const purchases = [];

  return {
    listOffers: jest.fn().mockResolvedValue([REGULAR_OFFER, TRIAL_OFFER]),
    listPurchases: jest.fn(async () => purchases),
    acknowledgePurchase: jest.fn().mockResolvedValue(null),
    purchase: jest.fn(async productId => {
      purchases.push(createPurchase({ productIds: [productId] }));
      return { isCancelled: false };
    }),
  };
}
