import { useNavigation } from '@react-navigation/native';
import { describeEarlyScan } from '../../content/capture';
import Button from '../common/Button';
import MessageScreen from '../common/MessageScreen';

/** Asks for confirmation of a scan within 6 days of the latest one. */
export default function EarlyScanPrompt({ warning, onContinue }) {
  const navigation = useNavigation();

  return (
    <MessageScreen
      icon="calendar-clock-outline"
      tone="warning"
      {...describeEarlyScan(warning)}
    >
      <Button label="Scan anyway" onPress={onContinue} />
      <Button
        variant="text"
        label="Not now"
        onPress={() => navigation.goBack()}
      />
    </MessageScreen>
  );
}
