import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { tones, useTheme } from '../../theme';
import Icon from './Icon';

const WIDTH = 200;
const HEIGHT = 152;
// A shorter screen gets a smaller picture, which keeps the actions in view.
const FULL_SIZE_SCREEN_HEIGHT = 800;
const SIDE_CARD = {
  x: -27,
  y: -36,
  width: 54,
  height: 72,
  rx: 10,
  strokeWidth: 3,
};

/** The picture of an empty, permission or error state: an icon on three fanned photo cards. */
export default function Illustration({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  const { color, containerColor } = tones[tone];
  const { height } = useWindowDimensions();
  const scale = Math.min(1, height / FULL_SIZE_SCREEN_HEIGHT);

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox="-100 -76 200 152"
      >
        <Circle r={68} fill={colors[containerColor]} />
        <Path
          d="M -58 -46 A 74 74 0 0 1 -14 -72.7 M 58 46 A 74 74 0 0 1 14 72.7"
          fill="none"
          stroke={colors[color]}
          strokeOpacity={0.35}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Rect
          {...SIDE_CARD}
          transform="translate(-42 6) rotate(-11)"
          fill={colors.heroAccent}
          stroke={colors.surface}
        />
        <Rect
          {...SIDE_CARD}
          transform="translate(42 6) rotate(11)"
          fill={colors[color]}
          stroke={colors.surface}
        />
        <Rect
          x={-34}
          y={-45}
          width={68}
          height={90}
          rx={12}
          fill={colors.surface}
          stroke={colors.outlineVariant}
          strokeWidth={1.5}
        />
        <Circle cx={76} cy={-50} r={5} fill={colors.heroAccent} />
        <Circle cx={-80} cy={54} r={3.5} fill={colors[color]} opacity={0.4} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.iconLayer]}>
        <Icon name={icon} size={38 * scale} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  iconLayer: { alignItems: 'center', justifyContent: 'center' },
});
