import fc from 'fast-check';
import { addDays } from '../src/domain/dates';
import { ALL_WEEKDAYS } from '../src/domain/routine/treatmentSchedule';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 100 };

export const timeZoneArbitrary = fc.constantFrom(
  'America/New_York',
  'America/Santiago', // DST skips midnight.
  'Asia/Kathmandu', // UTC+5:45.
  'Australia/Lord_Howe', // DST shifts by 30 minutes.
  'Europe/London',
  'Pacific/Auckland',
  'Pacific/Kiritimati', // UTC+14.
  'Pacific/Pago_Pago', // UTC-11.
);

/** Up to 20 days before a new year, a leap day or a DST change in one of the time zones. */
export const boundaryDateArbitrary = fc
  .tuple(
    fc.constantFrom(
      '2027-03-14',
      '2027-03-28',
      '2027-04-04',
      '2027-09-05',
      '2027-09-26',
      '2027-10-03',
      '2027-10-31',
      '2027-11-07',
      '2028-01-01',
      '2028-02-29',
    ),
    fc.integer({ min: -20, max: 0 }),
  )
  .map(([localDate, dayOffset]) => addDays(localDate, dayOffset));

/** Includes both sides of midnight, and times that a DST change skips or repeats. */
export const timeArbitrary = fc.constantFrom(
  '00:00',
  '00:30',
  '01:30',
  '02:15',
  '09:00',
  '20:00',
  '23:59',
);

export const weekdaysArbitrary = fc.subarray(ALL_WEEKDAYS, { minLength: 1 });

export const scheduleArbitrary = fc.record({
  weekdays: weekdaysArbitrary,
  dosesPerDay: fc.integer({ min: 1, max: 3 }),
});
