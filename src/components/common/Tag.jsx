import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useTheme } from '../../theme';
import Icon from './Icon';
import Typography from './Typography';

/** A small tinted label that cannot be pressed. */
export default function Tag({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { color, containerColor } = tones[tone];

  return (
    <View
      style={[styles.tag, { backgroundColor: colors[containerColor] }, style]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Typography variant="captionStrong" color={color} style={styles.label}>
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
