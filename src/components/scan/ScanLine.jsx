import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme';

const START_PERCENT = 12;
const END_PERCENT = 72;
const SWEEP_DURATION_MS = 1400;

/** A band that moves over the photo that is being measured. It is still under reduced motion. */
export default function ScanLine() {
  const { colors } = useTheme();
  const topPercent = useSharedValue(START_PERCENT);
  const position = useAnimatedStyle(() => ({ top: `${topPercent.value}%` }));
  const fill = { backgroundColor: colors.onPhoto };

  useEffect(() => {
    topPercent.value = withRepeat(
      withTiming(END_PERCENT, { duration: SWEEP_DURATION_MS }),
      -1,
      true,
    );
  }, [topPercent]);

  return (
    <Animated.View style={[styles.band, position]}>
      <View style={[StyleSheet.absoluteFill, styles.tint, fill]} />
      <View style={[styles.line, fill]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: '16%',
    justifyContent: 'center',
  },
  tint: { opacity: 0.18 },
  line: { height: 2 },
});
