import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useTheme } from '../../theme';
import Icon from './Icon';
import Typography from './Typography';

// A larger caption would hide the photo under it.
const MAX_FONT_SCALES = { photo: 1.3 };

/** A small tinted label that cannot be pressed. */
export default function Tag({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { color, containerColor } = tones[tone];

  return (
    <View
      style={[styles.tag, { backgroundColor: colors[containerColor] }, style]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Typography
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALES[tone]}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
