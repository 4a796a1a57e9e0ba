import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { TEXT_PAGES } from '../../content/textPages';
import { TRIAL_DAYS } from '../../domain/entitlement';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Typography from '../common/Typography';
import PaywallLink from './PaywallLink';

const BUSY_STATUSES = ['loading', 'purchasing', 'restoring'];
const LEGAL_PAGES = ['terms', 'privacy'];

/** The paywall's buttons and the terms that the stores require. Its props are the result of `usePaywall`. */
export default function PurchaseActions({
  offer,
  status,
  loadOffer,
  startPurchase,
  startRestore,
}) {
  const navigation = useNavigation();
  const isBusy = BUSY_STATUSES.includes(status);

  return (
    <View>
      {offer ? (
        <Button
          label={
            offer.hasTrial ? `Start ${TRIAL_DAYS}-day free trial` : 'Subscribe'
          }
          isLoading={status === 'purchasing'}
          disabled={isBusy}
          onPress={startPurchase}
        />
      ) : (
        <Button
          label={status === 'loading' ? 'Contacting the store…' : 'Try again'}
          disabled={isBusy}
          onPress={loadOffer}
        />
      )}
      <Typography
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.terms}
      >
        Renews monthly until you cancel in your store account.
      </Typography>
      <View style={styles.links}>
        <PaywallLink
          label={status === 'restoring' ? 'Restoring…' : 'Restore purchases'}
          disabled={isBusy}
          onPress={startRestore}
        />
        {LEGAL_PAGES.map(page => (
          <PaywallLink
            key={page}
            role="link"
            label={TEXT_PAGES[page].title}
            onPress={() => navigation.navigate('TextPage', { page })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
    // The touch targets extend into the footer's bottom padding.
    marginBottom: -spacing.sm,
  },
});
