import { StyleSheet, View } from 'react-native';
import { TRIAL_DAYS } from '../../domain/entitlement';
import Button from '../common/Button';
import LegalFooter from './LegalFooter';

const BUSY_STATUSES = ['loading', 'purchasing', 'restoring'];

/** The paywall's buttons. Its props are the result of `usePaywall`. */
export default function PurchaseActions({
  offer,
  status,
  loadOffer,
  startPurchase,
  startRestore,
}) {
  const isBusy = BUSY_STATUSES.includes(status);

  return (
    <View style={styles.actions}>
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
      <Button
        variant="text"
        label="Restore purchases"
        isLoading={status === 'restoring'}
        disabled={isBusy}
        onPress={startRestore}
      />
      <LegalFooter />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto' },
});
