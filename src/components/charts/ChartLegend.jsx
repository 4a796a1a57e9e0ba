import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import Typography from '../common/Typography';

/** Names the kinds of mark that the chart shows. */
export default function ChartLegend({
  chartData: { scans, hasBand, hasExcludedScan },
}) {
  const { colors } = useTheme();
  const items = [
    { label: 'Scan', swatch: styles.dot },
    scans.length > 1 && { label: 'Trend', swatch: styles.line },
    hasBand && { label: 'Usual variation', swatch: styles.band },
    hasExcludedScan && { label: 'Left out', swatch: styles.hollowDot },
  ].filter(Boolean);

  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, swatch }) => (
        <View key={label} style={styles.item}>
          <View style={[swatch, { borderColor: colors.onSurfaceVariant }]} />
          <Typography variant="caption" color="onSurfaceVariant">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { borderWidth: 3, borderRadius: 3 },
  hollowDot: { width: 7, height: 7, borderWidth: 1, borderRadius: 4 },
  line: { width: 14, borderWidth: 1, borderRadius: 1 },
  band: { width: 14, borderWidth: 5, borderRadius: 3, opacity: 0.25 },
});
