import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const STRAND_PATH = 'M 7 -5 C 17 -17 12 -37 -9 -44';
const STRAND_COUNT = 7;
const STRAND_ANGLES = Array.from(
  { length: STRAND_COUNT },
  (_, index) => (index * 360) / STRAND_COUNT,
);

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
      viewBox="-50 -50 100 100"
      style={style}
    >
      {STRAND_ANGLES.map(angle => (
        <Path
          key={angle}
          d={STRAND_PATH}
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
