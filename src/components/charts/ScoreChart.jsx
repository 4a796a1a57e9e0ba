import { least } from 'd3-array';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeChart } from '../../content/chart';
import { toDayNumber } from '../../domain/dates';
import { radii, spacing, useTheme } from '../../theme';
import { layOutChart } from '../../utils/chartLayout';
import Typography from '../common/Typography';
import ChartSelection from './ChartSelection';
import ScorePlot from './ScorePlot';

const PLOT_HEIGHT = 168;

/** Scores against date. A tap selects the nearest scan. */
export default function ScoreChart({
  chartData,
  zones,
  width,
  selectedScan,
  onSelectScan,
}) {
  const { colors } = useTheme();
  const layout = useMemo(
    () => layOutChart(chartData, { zones, width, plotHeight: PLOT_HEIGHT }),
    [chartData, zones, width],
  );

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
