import { StyleSheet, View } from 'react-native';
import { ZONE_LABELS } from '../../content/labels';
import { describeZoneChange } from '../../content/longTermChange';
import { ZONES } from '../../domain/zones';
import { spacing, useTheme } from '../../theme';
import Card from '../common/Card';
import Typography from '../common/Typography';
import LongTermAnswer from './LongTermAnswer';

/** The long-term answer above each zone's change or, while it is too early, the weeks still to go. */
export default function LongTermCard({ change }) {
  const { colors } = useTheme();
  const { zones, weekCount, remainingScanCount } = change;

  return (
    <Card variant="hero" style={styles.card}>
      <LongTermAnswer change={change} />
      {zones ? (
        <View style={[styles.zones, { borderColor: colors.heroPattern }]}>
          {ZONES.map(zone => (
            <View key={zone} accessible>
              <Typography variant="caption" color="onHeroVariant">
                {ZONE_LABELS[zone]}
              </Typography>
              <Typography
                variant="secondaryStrong"
                color={
                  zones[zone].direction === 'unclear' ? 'onHero' : 'heroAccent'
                }
              >
                {describeZoneChange(zones[zone])}
              </Typography>
            </View>
          ))}
        </View>
      ) : (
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
  zones: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 2,
  },
  weeks: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.xs },
  week: { flex: 1, height: 6, borderRadius: 3 },
  remainingWeek: { opacity: 0.2 },
});
