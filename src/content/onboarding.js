/** What a user acknowledges before the first scan. `page` has the full text. */
export const ACKNOWLEDGEMENTS = [
  {
    icon: 'heart-pulse',
    title: 'A wellness tool',
    message:
      'Whorl is not a medical device. Its scores are estimates from photos, for your information. It gives no diagnosis or treatment advice.',
    page: 'disclaimer',
    linkLabel: 'Read the disclaimer',
  },
  {
    icon: 'shield-lock-outline',
    title: 'Your photos stay yours',
    message:
      'Photos go to Whorl’s server for analysis. They are never sold, used for advertising or used for training. You can erase everything in Settings.',
    page: 'privacy',
    linkLabel: 'Read about privacy',
  },
];
