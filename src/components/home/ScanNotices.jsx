import { useSelector } from 'react-redux';
import { describeUnfinishedScan } from '../../content/scanStatus';
import { useContinueScan } from '../../hooks/useStartScan';
import { selectAccess } from '../../store/selectors/access';
import { selectUnfinishedScans } from '../../store/selectors/scans';
import { selectIsOnline } from '../../store/slices/sessionSlice';
import Banner from '../common/Banner';
import PillButton from '../common/PillButton';

const ACTION_LABELS = {
  capturing: 'Continue scan',
  pending: 'View scan',
  analysing: 'View scan',
  failed: 'See options',
};

/** A notice for each scan that has no scores yet, and one for being offline. */
export default function ScanNotices() {
  const continueScan = useContinueScan();
  const scans = useSelector(selectUnfinishedScans);
  const { canStartScan } = useSelector(selectAccess);
  const isOnline = useSelector(selectIsOnline);
  // A pending scan's notice already says that the phone is offline.
  const hasOfflineNotice =
    !isOnline && !scans.some(scan => scan.status === 'pending');

  return (
    <>
      {hasOfflineNotice && (
        <Banner
          icon="cloud-off-outline"
          message={
            canStartScan
              ? 'You’re offline. You can still scan and check in.'
              : 'You’re offline. You can still check in.'
          }
        />
      )}
      {scans.map(scan => (
        <Banner key={scan.id} {...describeUnfinishedScan(scan, isOnline)}>
          <PillButton
            label={ACTION_LABELS[scan.status]}
            onPress={() => continueScan(scan)}
          />
        </Banner>
      ))}
    </>
  );
}
