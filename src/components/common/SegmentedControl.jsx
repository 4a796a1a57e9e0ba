import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import Touchable from './Touchable';
import Typography from './Typography';

/** One choice from a short list of `{value, label}` options. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  // Scaled with the text, so that four options wrap as two rows of two.
  const minWidth =
    TOUCH_TARGET_SIZE * Math.max(1, useWindowDimensions().fontScale);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, { minWidth }]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.selectedSegment },
              ]}
            >
              <Typography
                variant="secondaryStrong"
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
                align="center"
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.button },
  touchTarget: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.button - 3,
  },
});
