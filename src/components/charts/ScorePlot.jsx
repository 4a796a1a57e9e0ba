import { memo } from 'react';
import Svg, { G } from 'react-native-svg';
import {
  VictoryArea,
  VictoryAxis,
  VictoryChart,
  VictoryLine,
} from 'victory-native';
import { spacing, useTheme } from '../../theme';
import { BAND_OPACITY, LINE_WIDTH } from '../../utils/chartLayout';
import ChartDots from './ChartDots';
import ChartMarkers from './ChartMarkers';
import ChartText from './ChartText';

// The domain contains every sample, so Victory's clipping group is not needed.
const CURVE_PROPS = {
  x: 'day',
  interpolation: 'monotoneX',
  groupComponent: <G />,
};

function createAxisStyle(gridColor, labelPadding) {
  return {
    axis: { stroke: 'none' },
    grid: { stroke: gridColor },
    tickLabels: { padding: labelPadding },
  };
}

/** The axes, and each zone's band of usual variation, smoothed line and scores. */
function ScorePlot({ series, zones, layout }) {
  const { colors } = useTheme();
  const { width, height, plot, scaleX, scaleY, dateTicks } = layout;
  const lines = zones.flatMap(zone =>
    series[zone].lines.map((samples, index) => ({
      key: `${zone}-${index}`,
      color: colors[zone],
      samples,
    })),
  );
  const frameProps = {
    standalone: false,
    width,
    height,
    padding: {
      top: plot.top,
      right: width - plot.right,
      bottom: height - plot.bottom,
      left: plot.left,
    },
    domain: { x: scaleX.domain(), y: scaleY.domain() },
  };

  return (
    <Svg width={width} height={height}>
      <VictoryChart {...frameProps}>
        <VictoryAxis
          tickValues={dateTicks.map(tick => tick.day)}
          tickFormat={(_, index) => dateTicks[index].text}
          tickLabelComponent={<ChartText />}
          style={createAxisStyle('none', spacing.lg)}
        />
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          tickValues={layout.scoreTicks}
          tickLabelComponent={<ChartText />}
          style={createAxisStyle(colors.outlineVariant, spacing.sm)}
        />
      </VictoryChart>
      {/* As children of the chart, each curve's data would be processed several times. */}
      {lines.map(({ key, color, samples }) => (
        <VictoryArea
          key={`${key}-band`}
          {...frameProps}
          {...CURVE_PROPS}
          data={samples}
          y="highScore"
          y0="lowScore"
          style={{
            data: { fill: color, fillOpacity: BAND_OPACITY, stroke: 'none' },
          }}
        />
      ))}
      {lines.map(({ key, color, samples }) => (
        <VictoryLine
          key={key}
          {...frameProps}
          {...CURVE_PROPS}
          data={samples}
          y="score"
          style={{
            data: {
              stroke: color,
              strokeWidth: LINE_WIDTH,
              strokeLinecap: 'round',
            },
          }}
        />
      ))}
      <ChartMarkers markers={layout.markers} />
      {zones.map(zone => (
        <ChartDots
          key={zone}
          zone={zone}
          points={series[zone].points}
          layout={layout}
        />
      ))}
      {layout.scoreLabels.map(({ zone, score, x, y }) => (
        <ChartText
          key={zone}
          x={x}
          y={y}
          text={score}
          color={zone}
          fontWeight="700"
        />
      ))}
    </Svg>
  );
}

export default memo(ScorePlot);
