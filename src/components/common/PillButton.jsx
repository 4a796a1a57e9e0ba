import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

/** A compact outlined action, or a toggle when given `role` and `aria-checked`. */
export default function PillButton({
  label,
  icon,
  color = 'primary',
  containerColor = 'surface',
  ...touchableProps
}) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          {
            backgroundColor: colors[containerColor],
            borderColor: colors.outlineVariant,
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
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
