/**
 * Check-ins by month, then by treatment ID: `{'2027-01': {[id]: '3301'}}`.
 * A log has one digit per day of the month, without trailing zeros. The digit
 * is the sum of the doses taken: 1 for the first, 2 for the second and 4 for
 * the third. Ten years of five treatments are 600 short strings.
 *
 * @typedef {Record<string, Record<string, string>>} CheckIns
 */

const DOSE_INDEXES_BY_DIGIT = [
  [],
  [0],
  [1],
  [0, 1],
  [2],
  [0, 2],
  [1, 2],
  [0, 1, 2],
];

/** The indexes of the doses taken on `dayOfMonth`. `log` may be undefined. */
export function readDoseIndexes(log, dayOfMonth) {
  return DOSE_INDEXES_BY_DIGIT[log?.[dayOfMonth - 1] ?? 0];
}

/** Whether the ascending `doseIndexes` include each of the first `doseCount` doses. */
export function hasEveryDose(doseIndexes, doseCount) {
  const lastDoseIndex = doseCount - 1;
  return doseIndexes[lastDoseIndex] === lastDoseIndex;
}

/** Returns `log` with the doses of `dayOfMonth` replaced; empty when no dose remains. */
export function writeDoseIndexes(log, dayOfMonth, doseIndexes) {
  const digits = [...(log ?? '').padEnd(dayOfMonth, '0')];
  digits[dayOfMonth - 1] = doseIndexes.reduce(
    (sum, doseIndex) => sum + 2 ** doseIndex,
    0,
  );
  return digits.join('').replace(/0+$/, '');
}

export function hasCheckIns(checkIns, treatmentId) {
  return Object.values(checkIns).some(logs => treatmentId in logs);
}
