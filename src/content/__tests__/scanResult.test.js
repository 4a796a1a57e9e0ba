import { createScoredScan } from '../../../test/scanFactories';
import { buildHeadline, buildSummary, buildVariationNote } from '../scanResult';

const USUAL_VARIATION = { hairline: 4, crown: 4, temples: 4 };

test.each([
  ['Much the same as last time', { crown: 52 }],
  ['A small rise at the crown', { crown: 54 }],
  ['A small dip at the crown', { crown: 46 }],
  ['More coverage at the crown', { crown: 55 }],
  ['More coverage in every zone', { hairline: 70, crown: 70, temples: 70 }],
  ['Less coverage at the hairline and temples', { hairline: 50, temples: 50 }],
  ['A mixed picture this time', { hairline: 50, crown: 60 }],
])('builds the headline "%s"', (expectedHeadline, scores) => {
  const scan = createScoredScan({ scores });

  expect(buildHeadline(scan, USUAL_VARIATION)).toBe(expectedHeadline);
});

test('composes one line from the trends in place of an outdated summary', () => {
  const scan = createScoredScan({
    comparedScanId: 'deleted',
    scores: { crown: 54 },
  });

  expect(buildSummary(scan)).toBe(
    'Since your previous scan: improving at the crown, holding steady at the hairline and temples.',
  );
});

test('names a change that is within the usual variation', () => {
  const scan = createScoredScan({ scores: { crown: 46 } });

  expect(buildVariationNote(scan, USUAL_VARIATION)).toBe(
    'The change at the crown is within your usual variation. One scan can’t show real change.',
  );
});

test('keeps the caveat for a change beyond the usual variation', () => {
  const scan = createScoredScan({ scores: { crown: 40 } });

  expect(buildVariationNote(scan, USUAL_VARIATION)).toBe(
    'One scan can’t show real change.',
  );
});
