import { useNavigation } from '@react-navigation/native';
import { useDeleteScan } from '../../hooks/useDeleteScan';
import { useRestartScan } from '../../hooks/useStartScan';
import Button from '../common/Button';
import MessageScreen from '../common/MessageScreen';

/** Asks before discarding a capture that was interrupted more than 24 hours ago. */
export default function StaleScanPrompt({ scanId }) {
  const navigation = useNavigation();
  const deleteScan = useDeleteScan();
  const restartScan = useRestartScan();

  function handleRestart() {
    deleteScan(scanId);
    restartScan();
  }

  return (
    <MessageScreen
      icon="history"
      tone="warning"
      title="Start this scan again?"
      message="You began it more than a day ago, and its three photos need to be taken together."
    >
      <Button label="Discard and start again" onPress={handleRestart} />
      <Button
        variant="text"
        label="Not now"
        onPress={() => navigation.goBack()}
      />
    </MessageScreen>
  );
}
