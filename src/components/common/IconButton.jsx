import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE, tones, useTheme } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  plain: { color: 'onSurface', containerColor: 'transparent' },
  surface: tones.surface,
  tonal: tones.primary,
  photo: tones.photo,
};

/** A round button with an icon. `label` is read by screen readers. */
export default function IconButton({
  variant = 'plain',
  icon,
  label,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { color, containerColor } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: colors[containerColor] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
});
