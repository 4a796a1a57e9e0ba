import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/common/Button';
import Sheet from '../components/common/Sheet';
import { useTheme } from '../theme';

/**
 * The system's wheels in a sheet, because iOS has no picker dialog.
 *
 * @param {import('./types').DateTimePickerProps} props
 */
export default function DateTimePicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const { dark: isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={selectedValue}
        maximumDate={maximumDate}
        // Some screens are dark whatever the system's setting.
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.wheels}
      />
      <Button label="Done" onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
