import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radii, useTheme } from '../../theme';
import LabelledField from './LabelledField';

/** A text input with its label above and its error or hint below. */
export default function TextField({
  label,
  hint,
  errorMessage,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();

  return (
    <LabelledField label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(errorMessage)}
        placeholderTextColor={colors.onSurfaceVariant}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: colors.surface }, style]}
        {...inputProps}
      />
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.button },
});
