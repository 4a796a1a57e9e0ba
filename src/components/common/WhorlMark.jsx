import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { LOGO } from '../../theme/logo';

/** The logo: a hair whorl. `color` names a colour token. */
export default function WhorlMark({
  size = 40,
  color = 'primary',
  strokeWidth = 7,
  style,
}) {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={LOGO.viewBox}
      style={style}
    >
      {LOGO.angles.map(angle => (
        <Path
          key={angle}
          d={LOGO.strandPath}
          transform={`rotate(${angle})`}
          fill="none"
          stroke={colors[color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
