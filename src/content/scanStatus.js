import { MAX_ATTEMPTS } from '../domain/scan/scanRecovery';
import { ZONES } from '../domain/zones';

const FAILURE_MESSAGES = {
  invalid_response: 'The scores didn’t arrive properly.',
  timeout: 'Scoring took longer than it should.',
  busy: 'Whorl is busy at the moment.',
  refused: 'The scan wasn’t accepted.',
  server_error: 'Something went wrong on Whorl’s side.',
};

const REJECTIONS = {
  head_not_detected: {
    problem: 'doesn’t show a head',
    message: 'Move the phone until your head fills the outline.',
  },
  zone_not_visible: {
    problem: 'misses part of the area',
    message: 'Match the outline, and keep hats and hands out of the way.',
  },
  underexposed: {
    problem: 'is too dark',
    message: 'Turn on a light or move closer to a window.',
  },
  overexposed: {
    problem: 'is too bright',
    message: 'Step out of direct sun, or away from the lamp.',
  },
  blurred: {
    problem: 'is blurred',
    message: 'Wipe the lens and hold the phone still. The timer can help.',
  },
};

// A newer server can send a reason that this version does not know.
const UNKNOWN_REJECTION = {
  problem: 'can’t be scored',
  message: 'Match the outline in bright, even light.',
};

const MISSING_PHOTO = {
  problem: 'is missing',
  message: 'It is no longer on your phone.',
};

/** The icon, tone, title and message of a scan that has no scores yet. */
export function describeUnfinishedScan(scan, isOnline) {
  if (scan.status === 'failed') {
    return describeFailure(scan.failure);
  }
  if (scan.status === 'capturing') {
    const photoCount = Object.keys(scan.photos).length;
    return {
      icon: 'camera-outline',
      tone: 'primary',
      title: 'Your scan isn’t finished',
      message: `${photoCount} of ${ZONES.length} photos taken.`,
    };
  }
  if (scan.status === 'analysing') {
    return {
      icon: 'progress-clock',
      tone: 'primary',
      title: 'Your scan is being scored',
      message: 'This takes a few seconds.',
    };
  }
  return {
    icon: isOnline ? 'cloud-clock-outline' : 'cloud-off-outline',
    tone: 'primary',
    title: 'Saved and waiting to send',
    message: isOnline
      ? 'Your photos are safe on your phone. They will be sent as soon as Whorl can be reached.'
      : 'You’re offline. Your scan will be sent as soon as you’re back online.',
  };
}

/** The condition that comes with a failed scan's recovery `actions`; null for a pending scan. */
export function describeRecoveryLimit(scan, actions) {
  if (scan.status !== 'failed') {
    return null;
  }
  if (actions.includes('keep')) {
    return 'If the photo looks right to you, use it anyway. Its score will be marked as less reliable.';
  }
  if (actions.includes('newScan')) {
    return 'The other photos are now too old to pair with a new one.';
  }
  if (actions.includes('retake')) {
    return 'Your other two photos are kept.';
  }
  return scan.attempts < MAX_ATTEMPTS
    ? `Attempt ${scan.attempts} of ${MAX_ATTEMPTS}`
    : `Tried ${scan.attempts} times. Nothing is deleted until you say so.`;
}

function describeFailure({ reason, zone, rejectionReason }) {
  if (!zone) {
    return {
      icon: 'cloud-alert-outline',
      tone: 'error',
      title: 'Whorl couldn’t score your scan',
      message: `${FAILURE_MESSAGES[reason]} Your photos are safe on your phone.`,
    };
  }
  const { problem, message } =
    reason === 'photo_missing'
      ? MISSING_PHOTO
      : (REJECTIONS[rejectionReason] ?? UNKNOWN_REJECTION);
  return {
    icon: 'camera-retake-outline',
    tone: 'warning',
    title: `Your ${zone} photo ${problem}`,
    message,
  };
}
