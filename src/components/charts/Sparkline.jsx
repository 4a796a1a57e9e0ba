import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { toDayNumber } from '../../domain/dates';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { selectTrendScans } from '../../store/selectors/trend';
import { useTheme } from '../../theme';

const HEIGHT = 26;
const STROKE_WIDTH = 2;
const SCAN_COUNT = 8;
// Without a minimum, a change of one point would fill the whole height.
const MIN_SCORE_SPAN = 18;

function buildLinePath(scans, zone, width) {
  const getDay = scan => toDayNumber(scan.localDate);
  const getScore = scan => scan.results[zone].score;
  const [lowScore, highScore] = extent(scans, getScore);
  const margin = Math.max(MIN_SCORE_SPAN - (highScore - lowScore), 0) / 2;
  const scaleX = scaleLinear(extent(scans, getDay), [
    STROKE_WIDTH,
    width - STROKE_WIDTH,
  ]);
  const scaleY = scaleLinear(
    [lowScore - margin, highScore + margin],
    [HEIGHT - STROKE_WIDTH, STROKE_WIDTH],
  );
  const positions = scans.map(scan => [
    scaleX(getDay(scan)),
    scaleY(getScore(scan)),
  ]);
  return line().curve(curveMonotoneX)(positions);
}

/** A decorative line through the latest scores of a zone's long-term trend. */
export default function Sparkline({ zone }) {
  const { colors } = useTheme();
  const scans = useSelector(selectTrendScans).slice(-SCAN_COUNT);
  const [size, handleLayout] = useLayoutSize();

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.frame}>
      {size && scans.length > 1 && (
        <Svg width={size.width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Path
            d={buildLinePath(scans, zone, size.width)}
            fill="none"
            stroke={colors[zone]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', height: HEIGHT },
});
