import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAccess } from '../../store/selectors/access';
import { selectScoredScans } from '../../store/selectors/scans';
import { spacing } from '../../theme';
import Card from '../common/Card';
import LongTermSummary from '../history/LongTermSummary';
import BaselinePrompt from './BaselinePrompt';
import LatestScanSummary from './LatestScanSummary';
import NextScanRow from './NextScanRow';

/** Home's main card: where the user stands, and the way into the next scan. */
export default function HomeHero() {
  const scans = useSelector(selectScoredScans);
  const { hasPlus } = useSelector(selectAccess);

  if (scans.length === 0) {
    return <BaselinePrompt />;
  }
  return (
    <Card variant="hero" style={styles.card}>
      {hasPlus && scans.length > 1 ? (
        <LongTermSummary />
      ) : (
        <LatestScanSummary scan={scans.at(-1)} hasPlus={hasPlus} />
      )}
      <NextScanRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
