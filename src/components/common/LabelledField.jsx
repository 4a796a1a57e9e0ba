import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Typography from './Typography';

/** A form control with its label above and its error or hint below. */
export default function LabelledField({ label, hint, errorMessage, children }) {
  const hasError = Boolean(errorMessage);

  return (
    <View style={styles.field}>
      <Typography variant="secondaryStrong" color="onSurfaceVariant">
        {label}
      </Typography>
      {children}
      {hasError && (
        <Typography role="alert" variant="secondary" color="error">
          {errorMessage}
        </Typography>
      )}
      {!hasError && Boolean(hint) && (
        <Typography variant="secondary" color="onSurfaceVariant">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
