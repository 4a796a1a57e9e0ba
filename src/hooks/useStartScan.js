import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { findScanToContinue } from '../domain/scan/scanStart';
import { selectAccess } from '../store/selectors/access';
import {
  selectBaselineScan,
  selectUnfinishedScans,
} from '../store/selectors/scans';

/** Returns a function that opens the screen for an unfinished scan's status. */
export function useContinueScan() {
  const navigation = useNavigation();

  return function continueScan({ id, status }) {
    navigation.navigate(status === 'capturing' ? 'Capture' : 'Analysing', {
      scanId: id,
    });
  };
}

/** Returns the action of "Start scan": an unfinished scan, the paywall or a new capture. */
export function useStartScan() {
  const navigation = useNavigation();
  const continueScan = useContinueScan();
  const { hasPlus, canStartScan } = useSelector(selectAccess);
  const unfinishedScans = useSelector(selectUnfinishedScans);
  const hasBaseline = useSelector(selectBaselineScan) !== null;

  return function startScan() {
    const scan = findScanToContinue({ unfinishedScans, hasBaseline, hasPlus });
    if (scan) {
      continueScan(scan);
    } else {
      navigation.navigate(canStartScan ? 'Capture' : 'Paywall');
    }
  };
}

/** Returns a function that replaces the current screen with a new capture or the paywall. */
export function useRestartScan() {
  const navigation = useNavigation();
  const { canStartScan } = useSelector(selectAccess);

  return function restartScan() {
    navigation.replace(canStartScan ? 'Capture' : 'Paywall');
  };
}
