import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ZONE_LABELS } from '../../content/labels';
import { useServices } from '../../context/ServicesContext';
import { ZONES } from '../../domain/zones';
import { spacing } from '../../theme';
import ChartLegend from '../charts/ChartLegend';
import ScoreChart from '../charts/ScoreChart';
import Card from '../common/Card';
import PillButton from '../common/PillButton';
import ScanRow from './ScanRow';

const HORIZONTAL_INSET = spacing.gutter + spacing.lg;

/** The score chart with its zone toggles and the scan that was tapped. */
export default function ChartCard({ chartData }) {
  const { haptics } = useServices();
  const frame = useSafeAreaFrame();
  const [zones, setZones] = useState(ZONES);
  const [selectedScanId, setSelectedScanId] = useState(null);
  const selectedScan = chartData.scans.find(scan => scan.id === selectedScanId);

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
        width={frame.width - 2 * HORIZONTAL_INSET}
        selectedScan={selectedScan}
        onSelectScan={toggleScan}
      />
      <ChartLegend chartData={chartData} />
      {selectedScan && (
        <View role="group" aria-label="Selected scan" style={styles.selection}>
          <Divider bold />
          <ScanRow scan={selectedScan} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.md },
  toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  selection: { marginTop: spacing.sm, marginBottom: -spacing.md },
});
