import { useSelector } from 'react-redux';
import { listCheckIns } from '../../domain/routine/routineDay';
import { selectAccess } from '../../store/selectors/access';
import { selectRoutine } from '../../store/selectors/routine';
import {
  selectNextScanDate,
  selectScansByDate,
} from '../../store/selectors/scans';
import { selectToday } from '../../store/slices/sessionSlice';
import { formatDateInContext } from '../../utils/format';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import DoseList from '../routine/DoseList';
import LockedScanEntry from './LockedScanEntry';
import NextScanEntry from './NextScanEntry';
import ScanEntry from './ScanEntry';

/** The scans and check-ins of `localDate`, or what is planned for a future one. */
export default function DayDetails({ localDate }) {
  const today = useSelector(selectToday);
  const scans = useSelector(selectScansByDate)[localDate] ?? [];
  const checkIns = listCheckIns(useSelector(selectRoutine), localDate);
  const isNextScanDate = useSelector(selectNextScanDate) === localDate;
  const { isScanLocked } = useSelector(selectAccess);
  const isFuture = localDate > today;
  const isEmpty = scans.length + checkIns.length === 0 && !isNextScanDate;

  return (
    <>
      <SectionHeader
        title={formatDateInContext(localDate, today, 'weekdayDayMonth')}
        detail={isFuture && scans.length === 0 && 'Coming up'}
      />
      {scans.map(scan =>
        isScanLocked(scan.id) ? (
          <LockedScanEntry key={scan.id} scanId={scan.id} />
        ) : (
          <ScanEntry key={scan.id} scan={scan} />
        ),
      )}
      {isNextScanDate && scans.length === 0 && (
        <NextScanEntry isDue={!isFuture} />
      )}
      {checkIns.length > 0 && <DoseList checkIns={checkIns} />}
      {isEmpty && (
        <RowGroup>
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={isFuture ? 'Nothing planned' : 'Nothing on this day'}
            subtitle="Your scans and check-ins appear here"
          />
        </RowGroup>
      )}
    </>
  );
}
