import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const ICON_SIZE = 20;
const VARIANTS = {
  primary: { color: 'onPrimary', containerColor: 'primary' },
  tonal: { color: 'primary', containerColor: 'primaryContainer' },
  accent: { color: 'onHeroAccent', containerColor: 'heroAccent' },
  text: { color: 'primary', containerColor: 'transparent' },
  destructive: { color: 'onError', containerColor: 'error' },
  destructiveText: { color: 'error', containerColor: 'transparent' },
};

// A disabled label stays legible because it can carry a status, such as "Retry in 46 s".
function getDisabledColors(variant) {
  const isFilled = VARIANTS[variant].containerColor !== 'transparent';
  return {
    color: 'onSurfaceVariant',
    containerColor: isFilled ? 'outlineVariant' : 'transparent',
  };
}

/** A labelled button. Unlike Paper's, its label wraps at large text sizes. */
export default function Button({
  variant = 'primary',
  label,
  icon,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { color, containerColor } =
    disabled && !isLoading ? getDisabledColors(variant) : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[containerColor] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden size={ICON_SIZE} color={colors[color]} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={ICON_SIZE} color={color} />
      )}
      <Typography
        variant="bodyStrong"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE + spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    opacity: 1,
  },
  label: { flexShrink: 1 },
});
