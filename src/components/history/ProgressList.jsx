import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectScoredScans } from '../../store/selectors/scans';
import {
  selectChartData,
  selectLongTermChange,
} from '../../store/selectors/trend';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import { renderScrollArea } from '../common/ScrollArea';
import SectionHeader from '../common/SectionHeader';
import StatusMessage from '../common/StatusMessage';
import ChartCard from './ChartCard';
import HistoryLinks from './HistoryLinks';
import LongTermCard from './LongTermCard';
import RangeControl from './RangeControl';
import ScanListItem from './ScanListItem';

/** The long-term answer and chart of a chosen range, above a list of every scan. */
export default function ProgressList() {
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

  const renderScan = ({ item, index }) => (
    <ScanListItem
      scan={item}
      isFirst={index === 0}
      isLast={index === scans.length - 1}
    />
  );

  return (
    <FlatList
      data={newestFirstScans}
      renderItem={renderScan}
      renderScrollComponent={renderScrollArea}
      ListHeaderComponent={header}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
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
});
