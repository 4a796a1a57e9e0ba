import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeStreakProgress } from '../../content/routine';
import {
  ADHERENCE_DAY_COUNT,
  selectRecentAdherence,
  selectStreak,
  selectTodayDoseCounts,
} from '../../store/selectors/routine';
import { spacing } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Typography from '../common/Typography';

const MIN_WIDTH_FOR_COLUMNS = 360;

/** The current streak and the share of recent doses that were taken. */
export default function StreakCard() {
  const streak = useSelector(selectStreak);
  const doseCounts = useSelector(selectTodayDoseCounts);
  const { percent } = useSelector(selectRecentAdherence);
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_WIDTH_FOR_COLUMNS;
  const hasAdherence = percent !== null;
  const adherenceText = `${percent}% done in the last ${ADHERENCE_DAY_COUNT} days`;

  return (
    <Card variant="hero" style={styles.card}>
      <Icon name="fire" size={44} color="heroAccent" />
      <View aria-live="polite" collapsable={false} style={styles.streak}>
        <Typography variant="heading" color="onHero">
          {streak > 0 ? `${streak}-day streak` : 'Start a streak'}
        </Typography>
        <Typography variant="secondary" color="onHeroVariant">
          {describeStreakProgress(streak, doseCounts)}
        </Typography>
        {hasAdherence && !hasColumns && (
          <Typography variant="secondaryStrong" color="heroAccent">
            {adherenceText}
          </Typography>
        )}
      </View>
      {hasAdherence && hasColumns && (
        <View accessible role="group" aria-label={adherenceText}>
          <Typography variant="heading" color="onHero" align="right">
            {percent}%
          </Typography>
          <Typography variant="secondary" color="onHeroVariant" align="right">
            {ADHERENCE_DAY_COUNT} days
          </Typography>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm },
  streak: { flex: 1 },
});
