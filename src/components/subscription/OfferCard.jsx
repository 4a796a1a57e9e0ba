import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { addDays, countDaysBetween } from '../../domain/dates';
import { TRIAL_DAYS } from '../../domain/entitlement';
import { selectNextScanDate } from '../../store/selectors/scans';
import { selectToday } from '../../store/slices/sessionSlice';
import { spacing, useTheme } from '../../theme';
import { formatDate } from '../../utils/format';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Tag from '../common/Tag';
import Typography from '../common/Typography';

// The height of a trial offer, so that nothing moves when the price arrives.
const LOADING_HEIGHT = 153;

function listMilestones({ hasTrial, today, nextScanDate }) {
  const unlock = {
    icon: 'lock-open-variant-outline',
    date: today,
    text: hasTrial
      ? 'Everything unlocks'
      : 'First payment, and everything unlocks',
  };
  const trialEnd = {
    icon: 'credit-card-outline',
    date: addDays(today, TRIAL_DAYS),
    text: 'First payment, unless you cancel',
  };
  const scan = {
    icon: 'camera-outline',
    date: nextScanDate,
    text: 'Your next scan is due',
  };
  const milestones = hasTrial ? [unlock, trialEnd, scan] : [unlock, scan];
  return milestones.sort((first, second) =>
    countDaysBetween(second.date, first.date),
  );
}

/** The billed price and what happens when. Shows a spinner until `offer` loads. */
export default function OfferCard({ offer }) {
  const { colors } = useTheme();
  const today = useSelector(selectToday);
  const nextScanDate = useSelector(selectNextScanDate);
  const cardStyle = [styles.card, { borderColor: colors.primary }];

  if (!offer) {
    return (
      <Card variant="tinted" style={[cardStyle, styles.loading]}>
        <ActivityIndicator
          aria-label="Loading the price"
          color={colors.primary}
        />
      </Card>
    );
  }

  const { hasTrial, localizedPrice } = offer;
  const milestones = listMilestones({ hasTrial, today, nextScanDate });
  return (
    <Card variant="tinted" style={cardStyle}>
      <View style={styles.priceRow}>
        <Typography variant="heading" color="primary" style={styles.text}>
          {localizedPrice} a month
        </Typography>
        {hasTrial && <Tag tone="surface" label={`${TRIAL_DAYS} days free`} />}
      </View>
      {milestones.map(({ icon, date, text }) => (
        <View key={icon} style={styles.milestone}>
          <Icon name={icon} size={22} color="primary" />
          <Typography
            variant="secondary"
            color="onSurfaceVariant"
            style={styles.text}
          >
            <Typography variant="secondaryStrong">
              {date === today ? 'Today' : formatDate(date, 'dayMonth')}
            </Typography>{' '}
            {text}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderWidth: 2 },
  loading: { justifyContent: 'center', height: LOADING_HEIGHT },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  milestone: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
