import { least } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { describeChart } from '../../content/chart';
import { toDayNumber } from '../../domain/dates';
import { radii, spacing, useTheme } from '../../theme';
import Typography from '../common/Typography';
import ChartSelection from './ChartSelection';
import ScorePlot from './ScorePlot';

/** Scores against date. A tap selects the nearest scan. */
export default function ScoreChart({
  chartData,
  zones,
  layout,
  selectedScan,
  onSelectScan,
}) {
  const { colors } = useTheme();

  function handleTap({ nativeEvent }) {
    const day = layout.scaleX.invert(nativeEvent.locationX);
    onSelectScan(
      least(chartData.scans, scan =>
        Math.abs(toDayNumber(scan.localDate) - day),
      ),
    );
  }

  return (
    <View>
      <View aria-hidden>
        <ScorePlot series={chartData.series} zones={zones} layout={layout} />
        {selectedScan && (
          <ChartSelection scan={selectedScan} zones={zones} layout={layout} />
        )}
      </View>
      {/* Has no children, because `locationX` is relative to the view that was touched. */}
      <View
        accessible
        role="img"
        aria-label={describeChart(chartData, zones)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleTap}
        style={StyleSheet.absoluteFill}
      />
      {zones.length === 0 && (
        <View style={[StyleSheet.absoluteFill, styles.emptyLayer]}>
          <Typography
            variant="secondaryStrong"
            align="center"
            style={[styles.emptyText, { backgroundColor: colors.background }]}
          >
            Choose a zone to see its scores
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyLayer: { alignItems: 'center', justifyContent: 'center' },
  emptyText: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
