import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ZONES } from '../../domain/zones';
import { selectAccess } from '../../store/selectors/access';
import { selectLatestCompleteScan } from '../../store/selectors/scans';
import { selectTrendScans } from '../../store/selectors/trend';
import { spacing } from '../../theme';
import ScoreCard from './ScoreCard';

/** The latest complete scan's score per zone. Each card opens that scan. */
export default function LatestScores() {
  const navigation = useNavigation();
  const scan = useSelector(selectLatestCompleteScan);
  const { hasPlus } = useSelector(selectAccess);
  const hasTrendLine = useSelector(selectTrendScans).length > 1;

  if (!scan) {
    return null;
  }
  return (
    <View style={styles.row}>
      {ZONES.map(zone => (
        <ScoreCard
          key={zone}
          scan={scan}
          zone={zone}
          hasSparkline={hasPlus && hasTrendLine}
          onPress={() => navigation.navigate('Result', { scanId: scan.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
