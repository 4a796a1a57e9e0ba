import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { toDayNumber } from '../../domain/dates';
import { useTheme } from '../../theme';

/** Highlights one scan, on a layer of its own so that the plot is not redrawn. */
export default function ChartSelection({ scan, zones, layout }) {
  const { colors } = useTheme();
  const { width, height, plot, scaleX, scaleY } = layout;
  const x = scaleX(toDayNumber(scan.localDate));

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Line
        x1={x}
        x2={x}
        y1={plot.top}
        y2={plot.bottom}
        stroke={colors.onSurfaceVariant}
      />
      {zones.map(zone => (
        <Circle
          key={zone}
          cx={x}
          cy={scaleY(scan.results[zone].score)}
          r={5.5}
          fill={colors[zone]}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
