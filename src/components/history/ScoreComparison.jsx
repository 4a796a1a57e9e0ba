import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  COMPARISON_CAVEATS,
  describeSource,
  describeTimeBetween,
} from '../../content/photoHistory';
import { compareEntries } from '../../domain/history/photoHistory';
import { classifyTrend } from '../../domain/scan/trend';
import { selectScoredScans } from '../../store/selectors/scans';
import { spacing } from '../../theme';
import { formatDelta } from '../../utils/format';
import Card from '../common/Card';
import Typography from '../common/Typography';

const TREND_COLORS = {
  improving: 'primary',
  steady: 'onSurface',
  losing: 'warning',
};

/** The scores of two entries, with their difference and the time between them. */
export default function ScoreComparison({ entries: [earlier, later] }) {
  const scans = useSelector(selectScoredScans);
  const { dayCount, delta, caveat } = compareEntries(earlier, later, scans);
  const describeEntry = ({ scan }) =>
    scan === scans.at(-1) && !scan.isBaseline ? 'Latest' : describeSource(scan);
  const figures = [
    {
      name: 'Score before',
      value: earlier.score,
      caption: describeEntry(earlier),
    },
    {
      name: 'Difference',
      value: delta === null ? null : formatDelta(delta),
      caption: describeTimeBetween(dayCount),
      color: caveat ? 'onSurface' : TREND_COLORS[classifyTrend(delta)],
    },
    { name: 'Score after', value: later.score, caption: describeEntry(later) },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        {figures.map(({ name, value, caption, color }) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${name}: ${value ?? 'none'}, ${caption}`}
            style={styles.figure}
          >
            <Typography
              variant="title"
              color={value === null ? 'onSurfaceVariant' : color}
            >
              {value ?? '–'}
            </Typography>
            <Typography
              variant="secondary"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {caption}
            </Typography>
          </View>
        ))}
      </View>
      {caveat && (
        <Typography variant="secondary" color="onSurfaceVariant" align="center">
          {COMPARISON_CAVEATS[caveat]}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md },
  figures: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center' },
});
