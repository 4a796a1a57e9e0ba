import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { spacing, useTheme } from '../../theme';
import ListRow from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

/** A row that is one switch, so its whole width is the touch target. */
export default function SwitchRow({ value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  const trackColor = value ? colors.primary : colors.outlineVariant;
  const thumbColor = value ? colors.onPrimary : colors.outline;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: trackColor }]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: thumbColor },
              thumbPosition,
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: THUMB_SIZE,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
});
