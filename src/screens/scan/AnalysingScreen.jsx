import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import Screen from '../../components/common/Screen';
import AnalysisProgress from '../../components/scan/AnalysisProgress';
import ScanRecovery from '../../components/scan/ScanRecovery';
import { selectScanById } from '../../store/slices/scansSlice';

const REDIRECTS_BY_STATUS = { capturing: 'Capture', complete: 'Result' };

/** Follows a scan from its last photo to its result. The store does the sending. */
export default function AnalysingScreen({ navigation, route }) {
  const { scanId } = route.params;
  const isFocused = useIsFocused();
  const scan = useSelector(state => selectScanById(state, scanId));
  const redirectRouteName = REDIRECTS_BY_STATUS[scan?.status];

  useEffect(() => {
    if (isFocused && redirectRouteName) {
      navigation.replace(redirectRouteName, { scanId });
    }
  }, [isFocused, navigation, redirectRouteName, scanId]);

  switch (scan?.status) {
    case 'analysing':
    case 'complete':
      return <AnalysisProgress scan={scan} />;
    case 'pending':
    case 'failed':
      return <ScanRecovery scan={scan} />;
    default:
      return <Screen />;
  }
}
