import { createScan, TODAY } from '../../../../test/factories';
import { buildEarlyScanWarning, findScanToContinue } from '../scanStart';

const MONDAY = 1;
const FRIDAY = 5;

function buildWarning(scanOptions, scanWeekday = MONDAY) {
  return buildEarlyScanWarning({
    scans: [createScan(scanOptions)],
    scanWeekday,
    today: TODAY,
  });
}

describe('buildEarlyScanWarning', () => {
  test.each([
    [0, '2027-01-08'],
    [6, '2027-01-02'],
  ])('warns %i days after the latest scan', (dayCount, localDate) => {
    expect(buildWarning({ localDate })).toEqual({
      dayCount,
      restoresSchedule: false,
    });
  });

  test('does not warn 7 days after the latest scan', () => {
    expect(buildWarning({ localDate: '2027-01-01' })).toBeNull();
  });

  test('counts a scan dated tomorrow as taken today', () => {
    expect(buildWarning({ localDate: '2027-01-09' }).dayCount).toBe(0);
  });

  test('warns after a scan that is waiting to be sent', () => {
    expect(buildWarning({ status: 'pending' }).dayCount).toBe(0);
  });

  test('does not warn after a failed scan', () => {
    expect(buildWarning({ status: 'failed' })).toBeNull();
  });

  test('restores the schedule on the scan weekday', () => {
    expect(
      buildWarning({ localDate: '2027-01-04' }, FRIDAY).restoresSchedule,
    ).toBe(true);
  });

  test('does not restore the schedule with a second scan on the scan weekday', () => {
    expect(buildWarning({ localDate: TODAY }, FRIDAY).restoresSchedule).toBe(
      false,
    );
  });
});

describe('findScanToContinue', () => {
  const failedScan = createScan({ status: 'failed' });
  const capturingScan = createScan({ status: 'capturing' });

  test('returns the unfinished baseline of a free user', () => {
    const scan = findScanToContinue({
      unfinishedScans: [failedScan],
      hasBaseline: false,
      hasPlus: false,
    });

    expect(scan).toBe(failedScan);
  });

  test('lets a Whorl Plus user start again after a failed baseline', () => {
    const scan = findScanToContinue({
      unfinishedScans: [failedScan],
      hasBaseline: false,
      hasPlus: true,
    });

    expect(scan).toBeNull();
  });

  test('returns an interrupted capture after the entitlement lapses', () => {
    const scan = findScanToContinue({
      unfinishedScans: [failedScan, capturingScan],
      hasBaseline: true,
      hasPlus: false,
    });

    expect(scan).toBe(capturingScan);
  });
});
