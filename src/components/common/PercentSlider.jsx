import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import Meter from './Meter';
import Typography from './Typography';

/** A slider from 0 to 100 that holds its own value, so a drag re-renders nothing else. */
export default function PercentSlider({
  label,
  initialPercent,
  onChange,
  isValueVisible = true,
  style,
}) {
  const { colors } = useTheme();
  const [percent, setPercent] = useState(initialPercent);

  function handleValueChange(nextPercent) {
    setPercent(nextPercent);
    onChange(nextPercent);
  }

  return (
    <View style={[styles.row, style]}>
      <View style={styles.control}>
        {/* The native track's height is fixed and differs by platform. */}
        <View aria-hidden style={styles.track}>
          <Meter percent={percent} />
        </View>
        <Slider
          accessibilityLabel={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          minimumValue={0}
          maximumValue={100}
          step={1}
          value={initialPercent}
          onValueChange={handleValueChange}
          minimumTrackTintColor={colors.transparent}
          maximumTrackTintColor={colors.transparent}
          thumbTintColor={colors.onSurface}
          style={styles.slider}
        />
      </View>
      {isValueVisible && (
        <Typography
          variant="secondary"
          color="onSurfaceVariant"
          align="right"
          maxFontSizeMultiplier={1.3}
          style={styles.value}
        >
          {percent}%
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  control: { flex: 1, justifyContent: 'center' },
  track: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  slider: { height: TOUCH_TARGET_SIZE },
  value: { minWidth: 38 },
});
