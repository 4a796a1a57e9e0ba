import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { selectScoredScans } from '../../store/selectors/scans';
import {
  selectChartData,
  selectLongTermChange,
} from '../../store/selectors/trend';
import { radii, spacing, useTheme } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import StatusMessage from '../common/StatusMessage';
import ChartCard from './ChartCard';
import HistoryLinks from './HistoryLinks';
import LongTermCard from './LongTermCard';
import RangeControl from './RangeControl';
import ScanRow from './ScanRow';

/** The long-term answer and chart of a chosen range, above a list of every scan. */
export default function ProgressList() {
  const { colors } = useTheme();
  const [range, setRange] = useState('6m');
  const scans = useSelector(selectScoredScans);
  const change = useSelector(state => selectLongTermChange(state, range));
  const chartData = useSelector(state => selectChartData(state, range));
  const newestFirstScans = useMemo(() => [...scans].reverse(), [scans]);

  const header = (
    <View style={styles.header}>
      <RangeControl range={range} onChange={setRange} />
      {chartData ? (
        <>
          <LongTermCard change={change} />
          <ChartCard chartData={chartData} />
        </>
      ) : (
        <Card>
          <StatusMessage
            icon="calendar-blank-outline"
            title="No scans in this period"
            message="Your earlier scans are still here."
          >
            <Button
              variant="tonal"
              label="Show all scans"
              onPress={() => setRange('all')}
            />
          </StatusMessage>
        </Card>
      )}
      <HistoryLinks range={range} />
      <SectionHeader title="Scans" detail={`${scans.length} in all`} />
    </View>
  );

  // The rows are virtualised, so each draws its own part of the card.
  const renderScan = ({ item, index }) => (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        index === 0 && styles.firstRow,
        index === scans.length - 1 && styles.lastRow,
      ]}
    >
      {index > 0 && <Divider bold />}
      <ScanRow scan={item} />
    </View>
  );

  return (
    <FlatList
      data={newestFirstScans}
      renderItem={renderScan}
      ListHeaderComponent={header}
      initialNumToRender={4}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  header: { gap: spacing.md, marginBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
