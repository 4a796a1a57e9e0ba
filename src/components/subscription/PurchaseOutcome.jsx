import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';
import MessageScreen from '../common/MessageScreen';

const VARIANTS = {
  success: {
    icon: 'lock-open-variant-outline',
    title: 'Welcome to Whorl Plus',
    message: 'Weekly scans, your full history and comparisons are unlocked.',
  },
  awaitingApproval: {
    icon: 'timer-sand',
    title: 'Waiting for approval',
    message:
      'Whorl Plus will unlock as soon as the store confirms your purchase.',
  },
};

/** Replaces the paywall once the store has accepted a purchase. */
export default function PurchaseOutcome({ variant }) {
  const navigation = useNavigation();

  return (
    <MessageScreen {...VARIANTS[variant]}>
      <Button label="Continue" onPress={() => navigation.goBack()} />
    </MessageScreen>
  );
}
