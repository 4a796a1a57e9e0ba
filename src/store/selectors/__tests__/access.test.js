import { createScan, createState } from '../../../../test/factories';
import { selectAccess } from '../access';

const scans = [
  createScan({ id: 'baseline', localDate: '2026-12-25' }),
  createScan({ id: 'later', localDate: '2027-01-01' }),
  createScan({ id: 'pending', status: 'pending' }),
];

const getAccess = options => selectAccess(createState(options));

describe('a free user', () => {
  test('can start a first scan', () => {
    expect(getAccess().canStartScan).toBe(true);
  });

  test('keeps the free scan after a failed one', () => {
    const access = getAccess({ scans: [createScan({ status: 'failed' })] });

    expect(access.canStartScan).toBe(true);
  });

  test('cannot start a scan after the baseline', () => {
    expect(getAccess({ scans: [createScan()] }).canStartScan).toBe(false);
  });

  test.each(['baseline', 'pending'])('can open the %s scan', scanId => {
    expect(getAccess({ scans }).isScanLocked(scanId)).toBe(false);
  });

  test('cannot open a later result', () => {
    expect(getAccess({ scans }).isScanLocked('later')).toBe(true);
  });
});

describe('a Whorl Plus user', () => {
  test('can start further scans', () => {
    expect(getAccess({ scans, hasPlus: true }).canStartScan).toBe(true);
  });

  test('can open a later result', () => {
    expect(getAccess({ scans, hasPlus: true }).isScanLocked('later')).toBe(
      false,
    );
  });
});
