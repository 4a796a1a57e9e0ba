import { calculateNextScanDate } from '../scanSchedule';

const FRIDAY = 5;

function calculateNextFridayScanDate(latestScanDate, today = latestScanDate) {
  return calculateNextScanDate({ latestScanDate, scanWeekday: FRIDAY, today });
}

test('is today before the first scan', () => {
  expect(calculateNextFridayScanDate(null, '2027-01-06')).toBe('2027-01-06');
});

test('is a week after a scan on the scan weekday', () => {
  expect(calculateNextFridayScanDate('2027-01-08')).toBe('2027-01-15');
});

test('does not skip a week after a scan that was 3 days late', () => {
  expect(calculateNextFridayScanDate('2027-01-11')).toBe('2027-01-15');
});

test('skips a scan weekday that is only 3 days after the scan', () => {
  expect(calculateNextFridayScanDate('2027-01-12')).toBe('2027-01-22');
});

test('stays today after the scheduled date has passed', () => {
  expect(calculateNextFridayScanDate('2027-01-08', '2027-02-10')).toBe(
    '2027-02-10',
  );
});
