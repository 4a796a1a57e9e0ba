import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { OVERLAY_LABELS } from '../../content/capture';
import { selectHasScanAfterBaseline } from '../../store/selectors/scans';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import Icon from '../common/Icon';
import PercentSlider from '../common/PercentSlider';
import Touchable from '../common/Touchable';
import Typography from '../common/Typography';

export const DEFAULT_OVERLAY_PERCENT = 35;

/** The overlay's opacity slider, and its source once the baseline is not the last photo. */
export default function OverlayControls({ onOpacityChange }) {
  const dispatch = useDispatch();
  const { overlaySource } = useSelector(selectSettings);
  const hasTwoSources = useSelector(selectHasScanAfterBaseline);
  const otherSource = overlaySource === 'previous' ? 'baseline' : 'previous';

  return (
    <View style={styles.row}>
      {hasTwoSources ? (
        <Touchable
          aria-label={`Overlay: ${OVERLAY_LABELS[overlaySource]}`}
          accessibilityHint={`Switches to ${OVERLAY_LABELS[otherSource]}`}
          onPress={() =>
            dispatch(settingsChanged({ overlaySource: otherSource }))
          }
          style={styles.source}
        >
          <Icon name="swap-horizontal" size={18} color="primary" />
          <Typography
            variant="secondaryStrong"
            color="primary"
            maxFontSizeMultiplier={1.3}
          >
            {OVERLAY_LABELS[overlaySource]}
          </Typography>
        </Touchable>
      ) : (
        <Typography
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.3}
        >
          {OVERLAY_LABELS.previous}
        </Typography>
      )}
      <PercentSlider
        label="Overlay opacity"
        initialPercent={DEFAULT_OVERLAY_PERCENT}
        onChange={percent => onOpacityChange(percent / 100)}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 90,
    minHeight: TOUCH_TARGET_SIZE,
  },
  slider: { flex: 1 },
});
