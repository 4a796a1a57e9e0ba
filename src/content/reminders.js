/** Shown on the lock screen, so it names no treatment and does not mention hair. */
export const REMINDER_TEXT = {
  scan: {
    title: 'Time for your weekly photos',
    body: 'Three photos take about a minute.',
  },
  routine: {
    title: 'Your daily check-in',
    body: 'Take a moment to tick off today’s routine.',
  },
};
