import { useSelector } from 'react-redux';
import BackupPrompt from '../../components/backup/BackupPrompt';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import HomeHero from '../../components/home/HomeHero';
import LatestScores from '../../components/home/LatestScores';
import ScanNotices from '../../components/home/ScanNotices';
import TodayChecklist from '../../components/routine/TodayChecklist';
import { calculateWeekNumber } from '../../domain/scan/scanHistory';
import { selectBaselineScan } from '../../store/selectors/scans';
import { selectToday } from '../../store/slices/sessionSlice';
import { formatDate } from '../../utils/format';

/** The next scan, the latest scores and today's routine. */
export default function HomeScreen({ navigation }) {
  const today = useSelector(selectToday);
  const baselineScan = useSelector(selectBaselineScan);

  const header = (
    <TabHeader
      caption={formatDate(today, 'weekdayDayMonth')}
      title={
        baselineScan
          ? `Week ${calculateWeekNumber(baselineScan.localDate, today)}`
          : 'Welcome'
      }
      trailing={
        <IconButton
          variant="surface"
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <ScanNotices />
      <HomeHero />
      <LatestScores />
      <TodayChecklist />
      <BackupPrompt />
    </Screen>
  );
}
