import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import Icon from '../common/Icon';

export const CHECK_MARK_SIZE = 28;

const RING_RADIUS = 12;
const SCALE_TIMING = { duration: 240, easing: Easing.out(Easing.back(3)) };
const OPACITY_TIMING = { duration: 120 };

/** A sector that starts at the top and covers `fraction` of the ring, anticlockwise. */
function buildSectorPath(fraction) {
  const angle = 2 * Math.PI * fraction;
  const x = -RING_RADIUS * Math.sin(angle);
  const y = -RING_RADIUS * Math.cos(angle);
  const largeArcFlag = fraction > 0.5 ? 1 : 0;
  return `M 0 0 V ${-RING_RADIUS} A ${RING_RADIUS} ${RING_RADIUS} 0 ${largeArcFlag} 0 ${x.toFixed(2)} ${y.toFixed(2)} Z`;
}

/** A grey ring that fills with `fraction` and turns into a check at 1. */
export default function CheckMark({ fraction }) {
  const { colors } = useTheme();
  const isDone = fraction === 1;
  const isPartial = fraction > 0 && !isDone;
  const checkStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDone ? 1 : 0, OPACITY_TIMING),
    transform: [{ scale: withTiming(isDone ? 1 : 0.4, SCALE_TIMING) }],
  }));

  return (
    <View aria-hidden>
      <Svg
        width={CHECK_MARK_SIZE}
        height={CHECK_MARK_SIZE}
        viewBox="-14 -14 28 28"
      >
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={isPartial ? colors.primary : colors.outline}
          strokeWidth={2.5}
        />
        {isPartial && (
          <Path d={buildSectorPath(fraction)} fill={colors.primary} />
        )}
      </Svg>
      <Animated.View
        style={[styles.check, { backgroundColor: colors.primary }, checkStyle]}
      >
        <Icon name="check-bold" size={18} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  check: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    borderRadius: CHECK_MARK_SIZE / 2,
  },
});
