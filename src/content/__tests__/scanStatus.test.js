import { createScan } from '../../../test/factories';
import { createRejectedScan } from '../../../test/scanFactories';
import { describeUnfinishedScan } from '../scanStatus';

test.each([
  ['head_not_detected', 'Your crown photo doesn’t show a head'],
  ['zone_not_visible', 'Your crown photo misses part of the area'],
  ['underexposed', 'Your crown photo is too dark'],
  ['overexposed', 'Your crown photo is too bright'],
  ['blurred', 'Your crown photo is blurred'],
  ['an_unknown_reason', 'Your crown photo can’t be scored'],
])('names the zone and the problem of %s', (rejectionReason, expectedTitle) => {
  const scan = createRejectedScan({ rejectionReason });

  expect(describeUnfinishedScan(scan, true).title).toBe(expectedTitle);
});

test('names the zone of a missing photo file', () => {
  const scan = createScan({
    status: 'failed',
    failure: { reason: 'photo_missing', zone: 'temples' },
  });

  expect(describeUnfinishedScan(scan, true).title).toBe(
    'Your temples photo is missing',
  );
});

test.each([
  ['invalid_response', 'The scores didn’t arrive properly.'],
  ['timeout', 'Scoring took longer than it should.'],
  ['busy', 'Whorl is busy at the moment.'],
  ['refused', 'The scan wasn’t accepted.'],
  ['server_error', 'Something went wrong on Whorl’s side.'],
])('explains the failure reason %s', (reason, expectedSentence) => {
  const scan = createScan({ status: 'failed', failure: { reason } });

  expect(describeUnfinishedScan(scan, true).message).toContain(
    expectedSentence,
  );
});
