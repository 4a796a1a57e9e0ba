import { StyleSheet, View } from 'react-native';
import { describeUnchangedZones } from '../../content/longTermChange';
import { spacing, useTheme } from '../../theme';
import Card from '../common/Card';
import Typography from '../common/Typography';
import LongTermAnswer from './LongTermAnswer';

/** The long-term answer above the unchanged zones or, while it is too early, the weeks still to go. */
export default function LongTermCard({ change }) {
  const { colors } = useTheme();
  const { zones, weekCount, remainingScanCount } = change;
  const unchangedZonesText = zones && describeUnchangedZones(zones);

  return (
    <Card variant="hero" style={styles.card}>
      <LongTermAnswer change={change} />
      {unchangedZonesText && (
        <Typography
          variant="secondary"
          color="onHeroVariant"
          style={[styles.unchangedZones, { borderColor: colors.heroPattern }]}
        >
          {unchangedZonesText}
        </Typography>
      )}
      {!zones && (
        <View style={styles.weeks}>
          {Array.from(
            { length: weekCount + remainingScanCount },
            (_, index) => (
              <View
                key={index}
                style={[
                  styles.week,
                  { backgroundColor: colors.heroAccent },
                  index >= weekCount && styles.remainingWeek,
                ]}
              />
            ),
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  unchangedZones: { paddingTop: spacing.md, borderTopWidth: 2 },
  weeks: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.xs },
  week: { flex: 1, height: 6, borderRadius: 3 },
  remainingWeek: { opacity: 0.2 },
});
