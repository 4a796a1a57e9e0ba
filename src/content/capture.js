export const PHOTO_TIPS = [
  {
    icon: 'hair-dryer-outline',
    title: 'Dry hair, no product',
    subtitle: 'Wet or styled hair shows more scalp',
  },
  {
    icon: 'lightbulb-on-outline',
    title: 'The same room and light',
    subtitle: 'Bright and even, out of direct sun',
  },
  {
    icon: 'head-outline',
    title: 'The same parting',
    subtitle: 'Comb your hair the same way',
  },
  {
    icon: 'rotate-3d-variant',
    title: 'The same temple',
    subtitle: 'One photo, of the same side each time',
  },
];

export const POSE_INSTRUCTIONS = {
  hairline: {
    hint: 'Chin down, hair back',
    detail: 'Face the camera and push your hair back off your forehead.',
  },
  crown: {
    hint: 'Hold the phone overhead',
    detail: 'Can’t see the screen? Set the timer and listen for the count.',
  },
  temples: {
    hint: 'Turn to one side',
    detail: 'Keep hair off your temple, and use this side every time.',
  },
};

export const OVERLAY_LABELS = { previous: 'Last photo', baseline: 'Baseline' };

const RECENT_DAY_NAMES = ['today', 'yesterday'];

export function describeEarlyScan({ dayCount, restoresSchedule }) {
  const reason =
    'Hair changes slowly, so scans less than a week apart mostly show differences in light and styling.';
  return {
    title: `You last scanned ${RECENT_DAY_NAMES[dayCount] ?? `${dayCount} days ago`}`,
    message: restoresSchedule
      ? `${reason} Today is your scan day, so scanning now puts you back on schedule.`
      : reason,
  };
}
