import { Pressable, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { captureSettingsChanged } from '../../store/slices/settingsSlice';
import { spacing } from '../../theme';
import Icon from '../common/Icon';
import Typography from '../common/Typography';
import CameraOption from './CameraOption';
import ShutterButton from './ShutterButton';

const TIMER_OPTIONS_SECONDS = [0, 3, 5, 10];

function getNextTimerSeconds(timerSeconds) {
  return TIMER_OPTIONS_SECONDS.find(seconds => seconds > timerSeconds) ?? 0;
}

function getTapHint(hasTimer, isCountingDown) {
  if (isCountingDown) {
    return 'Tap anywhere to stop';
  }
  return hasTimer
    ? 'Tap anywhere to start the timer'
    : 'Tap anywhere to take the photo';
}

/** The shutter between the timer and lens choices, which are remembered per zone. */
export default function ShutterControls({
  zone,
  otherLens,
  timerSeconds,
  isCountingDown,
  canCapture,
  onShutterPress,
}) {
  const dispatch = useDispatch();
  const hasTimer = timerSeconds > 0;
  const changeSettings = changes =>
    dispatch(captureSettingsChanged({ zone, ...changes }));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onShutterPress}
      style={styles.area}
    >
      <View style={styles.buttons}>
        <CameraOption
          icon={hasTimer ? 'timer-outline' : 'timer-off-outline'}
          label={hasTimer ? `Timer: ${timerSeconds} seconds` : 'Timer: off'}
          caption={hasTimer ? `${timerSeconds} s` : 'Timer'}
          disabled={isCountingDown}
          onPress={() =>
            changeSettings({ timerSeconds: getNextTimerSeconds(timerSeconds) })
          }
        />
        <ShutterButton
          isCountingDown={isCountingDown}
          disabled={!canCapture}
          onPress={onShutterPress}
        />
        <CameraOption
          icon="camera-flip-outline"
          label={`Flip to the ${otherLens ?? 'other'} camera`}
          caption="Flip"
          disabled={isCountingDown || !otherLens}
          onPress={() => changeSettings({ lens: otherLens })}
        />
      </View>
      <View style={styles.hint}>
        <Icon
          name={hasTimer ? 'volume-high' : 'gesture-tap'}
          size={16}
          color="onSurfaceVariant"
        />
        <Typography
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.1}
        >
          {getTapHint(hasTimer, isCountingDown)}
        </Typography>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: spacing.lg },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
