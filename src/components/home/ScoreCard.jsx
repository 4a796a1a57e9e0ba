import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TREND_LABELS, ZONE_LABELS } from '../../content/labels';
import { spacing } from '../../theme';
import { formatDelta } from '../../utils/format';
import Sparkline from '../charts/Sparkline';
import Card from '../common/Card';
import Meter from '../common/Meter';
import TrendTag from '../common/TrendTag';
import Typography from '../common/Typography';

// Scaled with the text, so that the three cards wrap before their words do.
const MIN_CARD_WIDTH = 84;

function getCaption(scan, trend) {
  if (trend) {
    return TREND_LABELS[trend];
  }
  return scan.isBaseline ? 'Baseline' : 'New scoring';
}

/** One zone's score, with its trend as an arrow and a word. */
export default function ScoreCard({ scan, zone, hasSparkline, onPress }) {
  const { fontScale } = useWindowDimensions();
  const result = scan.results[zone];
  const { score, delta, trend } = result;
  const isLessReliable = result.isLessReliable || result.isDeltaLessReliable;
  const caption = getCaption(scan, trend);
  const labelParts = [
    `${ZONE_LABELS[zone]} ${score}`,
    trend && formatDelta(delta),
    caption,
    isLessReliable && 'Less reliable',
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <Typography variant="secondary" color="onSurfaceVariant">
        {ZONE_LABELS[zone]}
      </Typography>
      <View style={styles.scoreRow}>
        <Typography variant="title">{score}</Typography>
        {trend && <TrendTag trend={trend} delta={delta} isCompact />}
      </View>
      {hasSparkline ? (
        <Sparkline zone={zone} />
      ) : (
        <View aria-hidden style={styles.meter}>
          <Meter percent={score} color={zone} />
        </View>
      )}
      <Typography variant="caption" color="onSurfaceVariant">
        {caption}
      </Typography>
      {isLessReliable && (
        <Typography variant="captionStrong" color="warning">
          Less reliable
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: spacing.md,
    paddingHorizontal: 10,
  },
  scoreRow: {
    flexGrow: 1,
    alignContent: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  meter: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
