import { hasCheckIns, readDoseIndexes, writeDoseIndexes } from '../checkIns';

test('writes one digit per day of the month', () => {
  expect(writeDoseIndexes(undefined, 4, [0])).toBe('0001');
});

test('keeps the other days when it writes one', () => {
  expect(writeDoseIndexes('1017', 2, [0, 1])).toBe('1317');
});

test('returns an empty log when the last dose is cleared', () => {
  expect(writeDoseIndexes('0001', 4, [])).toBe('');
});

test.each([[[0]], [[1]], [[2]], [[0, 1]], [[0, 2]], [[1, 2]], [[0, 1, 2]]])(
  'reads back the doses %j',
  doseIndexes => {
    const log = writeDoseIndexes('', 31, doseIndexes);

    expect(readDoseIndexes(log, 31)).toEqual(doseIndexes);
  },
);

test('reads no dose beyond the end of a log', () => {
  expect(readDoseIndexes('11', 3)).toEqual([]);
});

test('finds the check-ins of a treatment in any month', () => {
  const checkIns = { '2026-11': { serum: '1' }, '2026-12': { tablet: '1' } };

  expect(hasCheckIns(checkIns, 'serum')).toBe(true);
});
