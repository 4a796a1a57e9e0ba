import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { toLocalDate } from '../../domain/dates';
import { selectAccess } from '../../store/selectors/access';
import {
  selectEntitlement,
  selectSubscriptionStatus,
} from '../../store/slices/entitlementSlice';
import { selectToday, toastShown } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import { formatDateInContext } from '../../utils/format';
import Button from '../common/Button';
import Card from '../common/Card';
import Typography from '../common/Typography';
import WhorlMark from '../common/WhorlMark';

// `formatDatedMessage` applies when the store reports an expiry; Google Play does not.
const STATUSES = {
  free: {
    title: 'Free plan',
    message: 'Your baseline and routine are free.',
  },
  trial: {
    title: 'Whorl Plus trial',
    message: 'Your first payment follows the trial, unless you cancel.',
    formatDatedMessage: date => `First payment on ${date}, unless you cancel.`,
  },
  paid: {
    title: 'Whorl Plus',
    message: 'Your subscription is active.',
    formatDatedMessage: date => `Active. This period runs until ${date}.`,
  },
  expired: {
    title: 'Whorl Plus has ended',
    message: 'Nothing was deleted. Subscribe again to see every scan.',
  },
  unconfirmed: {
    title: 'Whorl Plus is paused',
    message: 'Go online so that the store can confirm your subscription.',
  },
};

/** The subscription's status, with the way to start or manage it. */
export default function SubscriptionSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { billing } = useServices();
  const { hasPlus } = useSelector(selectAccess);
  const { expiresAt } = useSelector(selectEntitlement);
  const today = useSelector(selectToday);
  const { title, message, formatDatedMessage } =
    STATUSES[useSelector(selectSubscriptionStatus)];
  const expiryDate = expiresAt && toLocalDate(expiresAt);
  // The date is past during the store's grace period and while the cache applies.
  const showsDate = formatDatedMessage && expiryDate && expiryDate >= today;

  async function manageSubscription() {
    try {
      await billing.openSubscriptionSettings();
    } catch {
      dispatch(toastShown('Whorl couldn’t open the store. Try again later.'));
    }
  }

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.status}>
        <View style={styles.text}>
          <Typography variant="eyebrow" color="heroAccent">
            Subscription
          </Typography>
          <Typography role="heading" variant="heading" color="onHero">
            {title}
          </Typography>
          <Typography variant="secondary" color="onHeroVariant">
            {showsDate
              ? formatDatedMessage(formatDateInContext(expiryDate, today))
              : message}
          </Typography>
        </View>
        <WhorlMark size={48} color="heroAccent" />
      </View>
      <Button
        variant="accent"
        label={hasPlus ? 'Manage subscription' : 'See Whorl Plus'}
        onPress={
          hasPlus ? manageSubscription : () => navigation.navigate('Paywall')
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  status: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
