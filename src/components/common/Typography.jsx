import { Text } from 'react-native';
import { typography, useTheme } from '../../theme';

// Large styles scale less, as the platforms' own do, so that a word still fits a line.
const MAX_FONT_SCALES = { display: 1.4, title: 1.5, heading: 1.7 };

/** Text in one of the theme's styles. `color` names a colour token. */
export default function Typography({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
