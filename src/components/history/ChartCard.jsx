import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ZONE_LABELS } from '../../content/labels';
import { useServices } from '../../context/ServicesContext';
import { ZONES } from '../../domain/zones';
import { radii, spacing, useTheme } from '../../theme';
import { layOutChart } from '../../utils/chartLayout';
import ChartLegend from '../charts/ChartLegend';
import MarkerKey from '../charts/MarkerKey';
import ScoreChart from '../charts/ScoreChart';
import Card from '../common/Card';
import PillButton from '../common/PillButton';
import ScanRow from './ScanRow';

const PLOT_HEIGHT = 168;
const HORIZONTAL_INSET = spacing.gutter + spacing.lg;

/** The score chart with its zone toggles and the scan that was tapped. */
export default function ChartCard({ chartData }) {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const width = useSafeAreaFrame().width - 2 * HORIZONTAL_INSET;
  const [zones, setZones] = useState(ZONES);
  const [selectedScanId, setSelectedScanId] = useState(null);
  const selectedScan = chartData.scans.find(scan => scan.id === selectedScanId);
  const layout = useMemo(
    () => layOutChart(chartData, { zones, width, plotHeight: PLOT_HEIGHT }),
    [chartData, zones, width],
  );

  function toggleZone(zone) {
    setZones(
      zones.includes(zone)
        ? zones.filter(other => other !== zone)
        : [...zones, zone],
    );
  }

  function toggleScan(scan) {
    haptics.signalSelection();
    setSelectedScanId(scan === selectedScan ? null : scan.id);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.toggles}>
        {ZONES.map(zone => {
          const isVisible = zones.includes(zone);
          return (
            <PillButton
              key={zone}
              variant="stretched"
              role="checkbox"
              aria-checked={isVisible}
              label={ZONE_LABELS[zone]}
              icon={isVisible ? 'check' : 'plus'}
              color={isVisible ? zone : 'onSurfaceVariant'}
              onPress={() => toggleZone(zone)}
            />
          );
        })}
      </View>
      <ScoreChart
        chartData={chartData}
        zones={zones}
        layout={layout}
        selectedScan={selectedScan}
        onSelectScan={toggleScan}
      />
      {selectedScan && (
        <View
          role="group"
          aria-label="Selected scan"
          style={[styles.selection, { backgroundColor: colors.background }]}
        >
          <ScanRow scan={selectedScan} />
        </View>
      )}
      <ChartLegend chartData={chartData} />
      {layout.markers.length > 0 && <MarkerKey markers={layout.markers} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.md },
  toggles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginHorizontal: -6,
  },
  selection: {
    marginHorizontal: -spacing.sm,
    marginBottom: spacing.xs,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
});
