import { createScan } from '../../../../test/factories';
import { isCaptureStale, listRecoveryActions } from '../scanRecovery';

function listActions({ hasBaseline = true, today = '2027-01-08', ...fields }) {
  const scan = createScan({
    status: 'failed',
    localDate: '2027-01-08',
    ...fields,
  });
  return listRecoveryActions({ scan, hasBaseline, today });
}

describe('listRecoveryActions', () => {
  const failure = { reason: 'photo_unusable', zone: 'crown' };

  test('offers a retry for a pending scan', () => {
    expect(listActions({ status: 'pending' })).toEqual(['retry']);
  });

  test('offers nothing while a scan is analysing', () => {
    expect(listActions({ status: 'analysing' })).toEqual([]);
  });

  test('offers a retry after 2 attempts', () => {
    expect(listActions({ attempts: 2 })).toEqual(['retry']);
  });

  test('offers deletion instead of a retry after 3 attempts', () => {
    expect(listActions({ attempts: 3 })).toEqual(['delete']);
  });

  test('keeps the retry for a baseline after 3 attempts', () => {
    expect(listActions({ attempts: 3, hasBaseline: false })).toEqual([
      'retry',
      'delete',
    ]);
  });

  test('offers a retake of an unusable photo 6 days after capture', () => {
    expect(listActions({ failure, today: '2027-01-14' })).toEqual([
      'retake',
      'delete',
    ]);
  });

  test('offers a new scan instead of a retake 7 days after capture', () => {
    expect(listActions({ failure, today: '2027-01-15' })).toEqual([
      'newScan',
      'delete',
    ]);
  });

  test('does not offer to keep a photo after one rejection of its zone', () => {
    const rejectionCounts = { hairline: 2, crown: 1 };

    expect(listActions({ failure, rejectionCounts })).not.toContain('keep');
  });

  test('offers to keep a photo after the second rejection of its zone', () => {
    const rejectionCounts = { crown: 2 };

    expect(listActions({ failure, rejectionCounts })).toContain('keep');
  });
});

describe('isCaptureStale', () => {
  const scan = createScan({
    status: 'capturing',
    takenAt: '2027-01-08T09:00:00.000Z',
  });

  test('is false 24 hours after the first photo', () => {
    expect(isCaptureStale(scan, new Date('2027-01-09T09:00:00Z'))).toBe(false);
  });

  test('is true once more than 24 hours have passed', () => {
    expect(isCaptureStale(scan, new Date('2027-01-09T09:00:01Z'))).toBe(true);
  });
});
