export const ZONE_LABELS = {
  hairline: 'Hairline',
  crown: 'Crown',
  temples: 'Temples',
};

export const TREND_LABELS = {
  improving: 'Improving',
  steady: 'Holding steady',
  losing: 'Losing ground',
};
