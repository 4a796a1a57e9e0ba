import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PHOTO_ASPECT_RATIO, spacing } from '../../theme';
import PercentSlider from '../common/PercentSlider';
import Typography from '../common/Typography';
import AlignedPhoto from './AlignedPhoto';
import ComparisonFrame from './ComparisonFrame';

const INITIAL_PERCENT = 50;
// Leaves room for the slider below the photo on a short screen.
const MAX_SCREEN_HEIGHT_FRACTION = 0.46;

/** The later photo over the earlier one, with a slider for its opacity. */
export default function FadingPhotos({ entries, rectangles }) {
  const screen = useSafeAreaFrame();
  const opacity = useSharedValue(INITIAL_PERCENT / 100);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  const maxWidth =
    screen.height * MAX_SCREEN_HEIGHT_FRACTION * PHOTO_ASPECT_RATIO;

  const renderEndLabel = label => (
    <Typography
      variant="secondary"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1.4}
    >
      {label}
    </Typography>
  );

  return (
    <View>
      <ComparisonFrame entries={entries} style={[styles.frame, { maxWidth }]}>
        <AlignedPhoto entry={entries[0]} rectangle={rectangles?.[0]} />
        <Animated.View
          testID="fading-photo"
          style={[StyleSheet.absoluteFill, fadeStyle]}
        >
          <AlignedPhoto entry={entries[1]} rectangle={rectangles?.[1]} />
        </Animated.View>
      </ComparisonFrame>
      <View style={styles.controls}>
        {renderEndLabel('Before')}
        <PercentSlider
          label="Fade from before to after"
          initialPercent={INITIAL_PERCENT}
          isValueVisible={false}
          onChange={percent => opacity.set(percent / 100)}
          style={styles.slider}
        />
        {renderEndLabel('After')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: -spacing.sm,
  },
  slider: { flex: 1 },
});
