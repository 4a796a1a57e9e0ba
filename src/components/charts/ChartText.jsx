import { Text } from 'react-native-svg';
import { useTheme } from '../../theme';
import { CHART_FONT_SIZE } from '../../utils/chartLabels';

/** A chart label, centred vertically on `y`. `color` names a colour token. */
export default function ChartText({
  x,
  y,
  text,
  textAnchor,
  fontWeight,
  color = 'onSurfaceVariant',
}) {
  const { colors } = useTheme();

  return (
    <Text
      x={x}
      y={y + CHART_FONT_SIZE / 3}
      textAnchor={textAnchor}
      fontSize={CHART_FONT_SIZE}
      fontWeight={fontWeight}
      fill={colors[color]}
    >
      {text}
    </Text>
  );
}
