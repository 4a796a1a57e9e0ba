const TREND_THRESHOLD = 3;

/** @returns {import('../types').Trend} */
export function classifyTrend(delta) {
  if (delta >= TREND_THRESHOLD) {
    return 'improving';
  }
  if (delta <= -TREND_THRESHOLD) {
    return 'losing';
  }
  return 'steady';
}
