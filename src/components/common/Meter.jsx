import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

const BAR_HEIGHT = 6;

/** A horizontal bar filled to `percent`, for a score or a task's progress. */
export default function Meter({ label, percent, color = 'primary', style }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.outlineVariant }, style]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
  },
});
