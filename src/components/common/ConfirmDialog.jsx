import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import Button from './Button';
import ModalLayer from './ModalLayer';
import Typography from './Typography';

/** A question with two answers, open for as long as it is mounted. Dismissing it cancels. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  const { colors } = useTheme();

  return (
    <ModalLayer label={title} onDismiss={onCancel} style={styles.layer}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[
          styles.dialog,
          {
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
          },
        ]}
        contentContainerStyle={styles.content}
      >
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Typography color="onSurfaceVariant">{message}</Typography>
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button variant="text" label={cancelLabel} onPress={onCancel} />
        </View>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: 2 * spacing.xl,
  },
  dialog: { flexGrow: 0, borderWidth: 1, borderRadius: radii.sheet },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.md },
});
