import { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { buildDotPaths, DOT_OPACITY } from '../../utils/chartLayout';

/** A dot for each of a zone's scores; hollow for a scan that is left out of the trend. */
export default function ChartDots({ zone, points, layout }) {
  const { colors } = useTheme();
  const { includedDotPath, excludedDotPath } = buildDotPaths(points, layout);

  return (
    <G>
      <Path d={includedDotPath} fill={colors[zone]} fillOpacity={DOT_OPACITY} />
      <Path d={excludedDotPath} fill="none" stroke={colors[zone]} />
    </G>
  );
}
