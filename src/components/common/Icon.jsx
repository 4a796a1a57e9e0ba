import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../../theme';

/** A decorative Material Design icon. `color` names a colour token. */
export default function Icon({ name, size = 24, color = 'onSurface', style }) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
