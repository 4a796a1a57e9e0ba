import { useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import PillButton from '../../components/common/PillButton';
import Screen from '../../components/common/Screen';
import StatusMessage from '../../components/common/StatusMessage';
import TabHeader from '../../components/common/TabHeader';
import HistoryLinks from '../../components/history/HistoryLinks';
import ProgressList from '../../components/history/ProgressList';
import ProgressPaywallCard from '../../components/history/ProgressPaywallCard';
import { useStartScan } from '../../hooks/useStartScan';
import { selectAccess } from '../../store/selectors/access';
import { selectScoredScans } from '../../store/selectors/scans';

/** The Progress tab: change over months, the score chart and every scan. */
export default function ProgressScreen({ navigation }) {
  const { hasPlus } = useSelector(selectAccess);
  const hasScans = useSelector(state => selectScoredScans(state).length > 0);
  const startScan = useStartScan();

  if (!hasPlus) {
    return (
      <Screen
        header={<TabHeader title="Progress" />}
        footer={
          <Button
            label="See Whorl Plus"
            onPress={() => navigation.navigate('Paywall')}
          />
        }
      >
        <ProgressPaywallCard />
      </Screen>
    );
  }
  if (!hasScans) {
    return (
      <Screen header={<TabHeader title="Progress" />}>
        <StatusMessage
          icon="chart-line"
          title="No scores yet"
          message="Your chart starts with your first scan."
        >
          <Button
            icon="camera-outline"
            label="Start scan"
            onPress={startScan}
          />
        </StatusMessage>
        <HistoryLinks range="all" />
      </Screen>
    );
  }

  const compareButton = (
    <PillButton
      icon="compare"
      label="Compare"
      onPress={() => navigation.navigate('Compare')}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title="Progress" trailing={compareButton} />}
    >
      <ProgressList />
    </Screen>
  );
}
