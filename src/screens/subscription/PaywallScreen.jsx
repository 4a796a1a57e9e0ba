import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../components/common/Banner';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Typography from '../../components/common/Typography';
import WhorlMark from '../../components/common/WhorlMark';
import OfferCard from '../../components/subscription/OfferCard';
import PurchaseActions from '../../components/subscription/PurchaseActions';
import PurchaseOutcome from '../../components/subscription/PurchaseOutcome';
import { PAYWALL_NOTICES, PLUS_BENEFITS } from '../../content/paywall';
import { usePaywall } from '../../hooks/usePaywall';
import { selectAccess } from '../../store/selectors/access';
import { selectScoredScans } from '../../store/selectors/scans';
import { spacing } from '../../theme';

// On a shorter screen the price comes first, so that it is in view with the button.
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 780;

function getTagline(scanCount) {
  if (scanCount === 0) {
    return 'Your first scan is free. Plus shows what follows.';
  }
  return scanCount === 1
    ? 'Your baseline is set. See what follows.'
    : 'Your history is safe. Pick up where you left off.';
}

/** Offers Whorl Plus at the store's price. */
export default function PaywallScreen() {
  const paywall = usePaywall();
  const { hasPlus } = useSelector(selectAccess);
  const scanCount = useSelector(selectScoredScans).length;
  const { height, fontScale } = useWindowDimensions();
  const isPriceFirst = height / fontScale < MIN_HEIGHT_FOR_BENEFITS_FIRST;
  const { offer, status } = paywall;
  const notice = PAYWALL_NOTICES[status];

  if (hasPlus) {
    return <PurchaseOutcome variant="success" />;
  }
  if (status === 'awaitingApproval') {
    return <PurchaseOutcome variant="awaitingApproval" />;
  }
  return (
    <Screen
      header={
        <ScreenHeader variant="close">
          <WhorlMark size={60} />
        </ScreenHeader>
      }
      footer={<PurchaseActions {...paywall} />}
    >
      <View style={styles.title}>
        <Typography
          role="heading"
          variant="title"
          color="primary"
          align="center"
        >
          Whorl Plus
        </Typography>
        <Typography
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {getTagline(scanCount)}
        </Typography>
      </View>
      <View style={[styles.details, isPriceFirst && styles.reversed]}>
        <RowGroup>
          {PLUS_BENEFITS.map(benefit => (
            <ListRow key={benefit.title} {...benefit} />
          ))}
        </RowGroup>
        {(offer || status === 'loading') && <OfferCard offer={offer} />}
        {notice && <Banner {...notice} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xs, marginBottom: spacing.xs },
  details: { gap: spacing.md },
  reversed: { flexDirection: 'column-reverse' },
});
