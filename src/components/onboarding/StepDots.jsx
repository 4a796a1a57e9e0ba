import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';

const DOT_SIZE = 8;

/** A dot for each step, with the current one drawn long. */
export default function StepDots({ stepIndex, stepCount }) {
  const { colors } = useTheme();
  const currentDot = [styles.currentDot, { backgroundColor: colors.primary }];
  const otherDot = { backgroundColor: colors.outlineVariant };

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === stepIndex ? currentDot : otherDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  currentDot: { width: 22 },
});
