import { StyleSheet, View } from 'react-native';
import { ZONE_LABELS } from '../../content/labels';
import { useCountUp } from '../../hooks/useCountUp';
import { spacing } from '../../theme';
import Meter from '../common/Meter';
import Typography from '../common/Typography';

/** A score and its bar, counting up from zero. Screen readers get only the final value. */
export default function ScoreMeter({ zone, score }) {
  const displayedScore = useCountUp(score);

  return (
    <View
      accessible
      role="img"
      aria-label={`${ZONE_LABELS[zone]} score: ${score} out of 100`}
    >
      <View aria-hidden style={styles.row}>
        <Typography variant="title" style={styles.score}>
          {displayedScore}
        </Typography>
        <Meter percent={displayedScore} color={zone} style={styles.meter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  score: { minWidth: 35, fontVariant: ['tabular-nums'] },
  meter: { flex: 1 },
});
