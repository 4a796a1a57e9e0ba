import { StyleSheet, View } from 'react-native';
import { SCALP_THRESHOLDS } from '../../domain/scan/coverageContours';
import { spacing, useTheme } from '../../theme';
import Typography from '../common/Typography';
import { CONTOUR_OPACITY } from './CoverageOverlay';

const SWATCH_HEIGHT = 14;

/** Names the outline and the tint of `CoverageOverlay`. */
export default function CoverageLegend() {
  const { colors } = useTheme();

  return (
    <View style={styles.legend}>
      <View style={styles.entry}>
        <View style={[styles.outline, { borderColor: colors.onPhoto }]} />
        <Typography variant="caption" color="onSurfaceVariant">
          Measured zone
        </Typography>
      </View>
      <View style={styles.entry}>
        <View style={styles.scale}>
          {SCALP_THRESHOLDS.map((threshold, index) => (
            <View
              key={threshold}
              style={[
                StyleSheet.absoluteFill,
                {
                  left: `${(100 * index) / SCALP_THRESHOLDS.length}%`,
                  backgroundColor: colors.visibleScalp,
                  opacity: CONTOUR_OPACITY,
                },
              ]}
            />
          ))}
        </View>
        <Typography variant="caption" color="onSurfaceVariant">
          More scalp shows
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  outline: {
    width: SWATCH_HEIGHT,
    height: SWATCH_HEIGHT,
    borderWidth: 2,
    borderRadius: SWATCH_HEIGHT / 2,
  },
  scale: {
    width: 48,
    height: SWATCH_HEIGHT,
    overflow: 'hidden',
    borderRadius: SWATCH_HEIGHT / 2,
  },
});
