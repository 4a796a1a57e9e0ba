import { G, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import ChartText from './ChartText';

/** Dashed lines where a treatment started or stopped, or where the trend restarted. */
export default function ChartMarkers({ layout: { markers, plot } }) {
  const { colors } = useTheme();
  const labels = markers.flatMap(marker => marker.label ?? []);

  return (
    <G>
      {markers.map(({ x, top }) => (
        <Line
          key={x}
          x1={x}
          x2={x}
          y1={top}
          y2={plot.bottom}
          stroke={colors.outline}
          strokeDasharray="3 3"
        />
      ))}
      {labels.map(({ text, ...box }) => (
        <G key={`${box.x},${box.y}`}>
          <Rect {...box} fill={colors.surface} />
          <ChartText x={box.x} y={box.y + box.height / 2} text={text} />
        </G>
      ))}
    </G>
  );
}
