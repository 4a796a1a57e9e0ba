import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radii, spacing, useTheme } from '../../theme';
import Typography from './Typography';

/** A text input with its label above and its error or hint below. */
export default function TextField({
  label,
  hint,
  errorMessage,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const hasError = Boolean(errorMessage);

  return (
    <View style={styles.field}>
      <Typography variant="secondaryStrong" color="onSurfaceVariant">
        {label}
      </Typography>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={hasError}
        placeholderTextColor={colors.onSurfaceVariant}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: colors.surface }, style]}
        {...inputProps}
      />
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
  outline: { borderRadius: radii.button },
});
