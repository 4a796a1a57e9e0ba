import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useTheme } from '../../theme';
import Icon from './Icon';
import Typography from './Typography';

const DEFAULT_ICONS = {
  primary: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted notice. `children` are its actions, usually `PillButton`s. */
export default function Banner({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  children,
  style,
}) {
  const { colors } = useTheme();
  const { color, containerColor } = tones[tone];

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[
        styles.banner,
        { backgroundColor: colors[containerColor] },
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.content}>
        {Boolean(title) && (
          <Typography variant="bodyStrong">{title}</Typography>
        )}
        <Typography
          variant="secondary"
          color={title ? 'onSurfaceVariant' : 'onSurface'}
        >
          {message}
        </Typography>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
});
