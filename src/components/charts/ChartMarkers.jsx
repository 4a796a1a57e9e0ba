import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import ChartText from './ChartText';

/** Numbered lines where a treatment started or stopped, or where the trend restarted. */
export default function ChartMarkers({ markers }) {
  const { colors } = useTheme();

  return markers.map(({ number, x, y, radius, linePath }) => (
    <G key={number}>
      <Path d={linePath} stroke={colors.outline} strokeDasharray="3 3" />
      <Circle cx={x} cy={y} r={radius} fill={colors.outlineVariant} />
      <ChartText
        x={x}
        y={y}
        text={number}
        textAnchor="middle"
        fontWeight="500"
        color="onSurface"
      />
    </G>
  ));
}
