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

export const ROUTINE_BENEFITS = [
  {
    icon: 'checkbox-marked-circle-outline',
    title: 'One tap a day',
    subtitle: 'Tick off what you have done',
  },
  {
    icon: 'fire',
    title: 'Build a streak',
    subtitle: 'Days with nothing due never break it',
  },
  {
    icon: 'calendar-month-outline',
    title: 'Keep a record',
    subtitle: 'See your routine beside your scans',
  },
];
