import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Button from '../common/Button';
import StatusMessage from '../common/StatusMessage';

/** Replaces the viewfinder after the camera session reports an error. */
export default function CameraFailure({ onRetry }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage
        icon="camera-off-outline"
        tone="error"
        title="The camera stopped"
        message="Another app may be using it. Any photos you have taken are saved."
      >
        <Button label="Try again" onPress={onRetry} />
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
