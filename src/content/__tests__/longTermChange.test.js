import { TODAY } from '../../../test/factories';
import { mapZones } from '../../domain/zones';
import { describeLongTermChange } from '../longTermChange';

const RISE = { direction: 'higher', meanDelta: 10.6 };
const FALL = { direction: 'lower', meanDelta: -4.5 };

function describeChange(zoneChanges, overrides) {
  const zones = mapZones(
    zone => zoneChanges[zone] ?? { direction: 'unclear', meanDelta: 1 },
  );
  return describeLongTermChange(
    { scans: [{ isBaseline: true }], zones, ...overrides },
    TODAY,
  );
}

test.each([
  ['No clear change', {}],
  ['Your crown looks fuller', { crown: RISE }],
  ['Your temples look less full', { temples: FALL }],
  ['Your hairline and crown look fuller', { hairline: RISE, crown: RISE }],
  ['Your hair looks fuller', { hairline: RISE, crown: RISE, temples: RISE }],
  ['A mixed picture', { crown: RISE, temples: FALL }],
])('composes the headline "%s"', (headline, zones) => {
  expect(describeChange(zones).headline).toBe(headline);
});

test('rounds a change to whole points', () => {
  expect(describeChange({ crown: RISE }).sentence).toBe(
    'Up 11 points, beyond your usual variation.',
  );
});

test('names a fall beside a larger rise', () => {
  expect(describeChange({ crown: RISE, temples: FALL }).sentence).toBe(
    'Crown up 11 points and temples down 5 points, beyond your usual variation.',
  );
});

test('words a fall cautiously soon after a treatment starts', () => {
  expect(
    describeChange({ crown: FALL }, { isTreatmentRecent: true }),
  ).toMatchObject({
    headline: 'Your crown score is lower',
    sentence:
      '5 points lower than at the start; too early to tell whether it will last.',
  });
});

test('words only the fall cautiously when another zone rises', () => {
  expect(
    describeChange({ crown: RISE, temples: FALL }, { isTreatmentRecent: true })
      .sentence,
  ).toBe(
    'Crown up 11 points, beyond your usual variation. Temples 5 points lower than at the start; too early to tell whether it will last.',
  );
});

test('says how many scans are still needed', () => {
  expect(
    describeChange({}, { zones: null, remainingScanCount: 9 }),
  ).toMatchObject({
    headline: 'Too early to tell',
    sentence: 'Hair changes over months. About 9 more weekly scans to go.',
  });
});

test('says that the period is the cause when earlier scans exist', () => {
  expect(
    describeChange(
      {},
      { zones: null, remainingScanCount: 1, hasEarlierScans: true },
    ).sentence,
  ).toBe('This period has too few scans. About 1 more weekly scan to go.');
});

test('illustrates the answer with the zone that changed most', () => {
  expect(describeChange({ hairline: FALL, temples: RISE }).photoZone).toBe(
    'temples',
  );
});

test.each([
  ['Since your baseline', { isBaseline: true }],
  ['Since your new hairstyle', { startsHairstyle: true }],
  ['Since scoring was updated', { hasModelChanged: true }],
  ['Since 9 October 2026', { localDate: '2026-10-09' }],
])('names the period "%s"', (period, firstScan) => {
  const scans = [firstScan, { localDate: TODAY }];

  expect(describeChange({}, { scans }).period).toBe(period);
});

test.each([
  ['2026-12-11', 'Since your baseline'],
  ['2026-12-10', 'Since your baseline, up to 10 Dec 2026'],
])('with a latest scan on %s, names the period "%s"', (localDate, period) => {
  const scans = [{ isBaseline: true }, { localDate }];

  expect(describeChange({}, { scans }).period).toBe(period);
});
