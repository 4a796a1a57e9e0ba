import { formatCount, formatDateSpan } from '../utils/format';

export const REPORT_METHOD = [
  {
    term: 'Score',
    text: 'An estimate of the share of a zone’s scalp that hair covers, from 0 to 100, made by Whorl’s model from one photo taken at home. It is comparable only with the same person’s other scores. Light, wet hair and haircuts can move it. Imported photos are not scored.',
  },
  {
    term: 'Change',
    text: 'The average of the last 4 to 8 weeks with a scan minus that of the first 4 to 8. It is reported when there are at least 8 such weeks, spanning 12 or more, and it is at least 3 points and three times the error expected from week-to-week variation. Scans left out by the user, and those from before a new hairstyle or an update to scoring, do not count.',
  },
  {
    term: 'Adherence',
    text: 'Doses ticked off in the app as a share of doses scheduled, over the dates shown. It is self-reported.',
  },
];

export const REPORT_DISCLAIMER =
  'Whorl is a wellness tool, not a medical device. Scores are estimates for information only and have not been validated against clinical measurements of change. This report gives no diagnosis or treatment advice.';

/** Why a zone's first score cannot be compared with its latest, by the caveat of `compareEntries`. */
export const FIRST_SCORE_CAVEATS = {
  hairstyle: 'old hairstyle',
  model: 'old scoring',
};

export const REPORT_FAILURES = {
  creation: {
    title: 'The report couldn’t be created',
    message: 'Check that your phone has free space, then try again.',
  },
  sharing: {
    title: 'The report couldn’t be shared',
    message: 'Nothing was sent. Try again, or choose another app.',
  },
};

/** `17 Jul 2026 to 8 Jan 2027 · 26 scans`. */
export function describeReportScope({ firstPhotoDate, today, scans }) {
  return `${formatDateSpan(firstPhotoDate, today)} · ${formatCount(scans.length, 'scan')}`;
}
