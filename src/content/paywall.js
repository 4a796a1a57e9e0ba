export const PLUS_BENEFITS = [
  {
    icon: 'camera-outline',
    title: 'Unlimited weekly scans',
    subtitle: 'Scores for every zone, every week',
  },
  {
    icon: 'chart-line',
    title: 'Your full history',
    subtitle: 'Charts, and a report for your doctor',
  },
  {
    icon: 'compare',
    title: 'Compare any two scans',
    subtitle: 'Side by side, or fade between them',
  },
];

/** By the status of `usePaywall`. */
export const PAYWALL_NOTICES = {
  purchaseFailed: {
    tone: 'error',
    message:
      'Your purchase didn’t go through. Check the payment method in your store account, then try again.',
  },
  unreachable: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    message:
      'Whorl can’t reach the store. Check your connection and try again.',
  },
  nothingToRestore: {
    message:
      'Nothing to restore. Check that you’re signed in to the store account you subscribed with.',
  },
};
