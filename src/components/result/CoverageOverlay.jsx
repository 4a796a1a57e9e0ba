import { curveBasisClosed, line } from 'd3-shape';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { traceCoverageContours } from '../../domain/scan/coverageContours';
import { useTheme } from '../../theme';

// The contours are nested, so their opacities accumulate where most scalp shows.
export const CONTOUR_OPACITY = 0.11;

function buildPaths(coverageMap, { width, height }) {
  const drawRing = line(
    ([x]) => x * width,
    ([, y]) => y * height,
  )
    .curve(curveBasisClosed)
    .digits(1);
  const drawRings = rings => rings.map(ring => `${drawRing(ring)}Z`).join('');
  const { zoneRings, scalpRingsByThreshold } =
    traceCoverageContours(coverageMap);
  return {
    zonePath: drawRings(zoneRings),
    scalpPaths: scalpRingsByThreshold.map(drawRings),
  };
}

/** Outlines the measured zone on `photo` and tints it where scalp shows. */
export default function CoverageOverlay({ coverageMap, photo }) {
  const { colors } = useTheme();
  const { zonePath, scalpPaths } = useMemo(
    () => buildPaths(coverageMap, photo),
    [coverageMap, photo],
  );
  const { width, height } = photo;

  return (
    <View
      accessible
      role="img"
      aria-label="Map of the measured zone and where scalp shows"
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          <ClipPath id="measuredZone">
            <Path d={zonePath} clipRule="evenodd" />
          </ClipPath>
        </Defs>
        <Path
          d={`M0 0H${width}V${height}H0Z${zonePath}`}
          fillRule="evenodd"
          fill={colors.photoMask}
        />
        <G clipPath="url(#measuredZone)">
          {scalpPaths.map((path, index) => (
            <Path
              key={index}
              d={path}
              fillRule="evenodd"
              fill={colors.visibleScalp}
              fillOpacity={CONTOUR_OPACITY}
            />
          ))}
        </G>
        <Path
          d={zonePath}
          fill="none"
          stroke={colors.onPhoto}
          strokeWidth={width / 200}
        />
      </Svg>
    </View>
  );
}
