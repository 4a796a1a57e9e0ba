import { createScoredScan } from '../../../../test/scanFactories';
import { chooseSummarySource, listZonesWithinVariation } from '../scanSummary';

describe('chooseSummarySource', () => {
  test('uses the stored summary while it compares with the previous scan', () => {
    const scan = createScoredScan({ comparedScanId: 'baseline' });

    expect(chooseSummarySource(scan)).toBe('stored');
  });

  test('uses the trends once the compared scan is not the previous one', () => {
    const scan = createScoredScan({ comparedScanId: 'deleted' });

    expect(chooseSummarySource(scan)).toBe('trends');
  });

  test('drops the stored summary of a scan that has become the baseline', () => {
    const scan = {
      ...createScoredScan({ comparedScanId: 'deleted' }),
      isBaseline: true,
      previousScanId: null,
    };

    expect(chooseSummarySource(scan)).toBe('baseline');
  });

  test('describes no change across model versions', () => {
    const scan = createScoredScan({
      comparedScanId: 'baseline',
      modelVersion: 'next-model',
    });

    expect(chooseSummarySource(scan)).toBe('modelChange');
  });
});

describe('listZonesWithinVariation', () => {
  // The deltas are +1, +4 and -5.
  const scan = createScoredScan({
    scores: { hairline: 61, crown: 54, temples: 50 },
  });

  test('lists only the changed zones whose delta is at most the variation', () => {
    const usualVariation = { hairline: 4, crown: 4, temples: 4 };

    expect(listZonesWithinVariation(scan, usualVariation)).toEqual(['crown']);
  });

  test('lists no zone while the variation is unknown', () => {
    const usualVariation = { hairline: null, crown: null, temples: null };

    expect(listZonesWithinVariation(scan, usualVariation)).toEqual([]);
  });
});
