import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const VARIANTS = {
  fitted: { flexGrow: 0, paddingHorizontal: spacing.md },
  stretched: { flexGrow: 1, paddingHorizontal: spacing.xs },
};

/** A compact outlined action, or a toggle when given `role` and `aria-checked`. */
export default function PillButton({
  variant = 'fitted',
  label,
  icon,
  color = 'primary',
  containerColor = 'surface',
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { flexGrow, paddingHorizontal } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.touchTarget, { flexGrow }]}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          {
            backgroundColor: colors[containerColor],
            borderColor: colors.outlineVariant,
            paddingHorizontal,
          },
        ]}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <Typography
          variant="secondaryStrong"
          color={color}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
