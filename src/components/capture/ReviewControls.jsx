import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Button from '../common/Button';

/** The choice between taking a photo again and accepting it. */
export default function ReviewControls({ isSaving, onRetake, onAccept }) {
  return (
    <View style={styles.row}>
      <Button
        variant="tonal"
        icon="camera-retake-outline"
        label="Retake"
        disabled={isSaving}
        onPress={onRetake}
        style={styles.button}
      />
      <Button
        icon="check"
        label="Use photo"
        isLoading={isSaving}
        onPress={onAccept}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    // Below the shutter's position, so that a second tap on it decides nothing.
    alignContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
});
