import { ZONES } from '../zones';

/**
 * Which text describes a scored scan. The stored summary is true only while
 * the scan that it compared with is still the previous one.
 *
 * @param {import('../types').ScoredScan} scan
 * @returns {'stored' | 'baseline' | 'modelChange' | 'trends'}
 */
export function chooseSummarySource(scan) {
  if (scan.hasModelChanged) {
    return 'modelChange';
  }
  if (scan.summary && scan.comparedScanId === scan.previousScanId) {
    return 'stored';
  }
  return scan.isBaseline ? 'baseline' : 'trends';
}

export function listZonesByTrend(scan, trend) {
  return ZONES.filter(zone => scan.results[zone].trend === trend);
}

/** The improving or losing zones whose delta does not exceed `usualVariation[zone]`. */
export function listZonesWithinVariation(scan, usualVariation) {
  return ZONES.filter(zone => {
    const { delta, trend } = scan.results[zone];
    const hasChanged = trend === 'improving' || trend === 'losing';
    return (
      hasChanged &&
      usualVariation[zone] !== null &&
      Math.abs(delta) <= usualVariation[zone]
    );
  });
}
