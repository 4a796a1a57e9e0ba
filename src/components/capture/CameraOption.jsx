import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import IconButton from '../common/IconButton';
import Typography from '../common/Typography';

/** A round button beside the shutter, with a caption below it. */
export default function CameraOption({ caption, ...buttonProps }) {
  return (
    <View style={styles.option}>
      <IconButton variant="tonal" hitSlop={spacing.gutter} {...buttonProps} />
      <Typography
        aria-hidden
        variant="secondary"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.3}
      >
        {caption}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  // The top padding offsets the caption, so the button is level with the shutter.
  option: { alignItems: 'center', gap: 2, width: 64, paddingTop: 22 },
});
