import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import { logError } from '../utils/logError';

/**
 * The system's picker dialog. It opens once, because opening it again would
 * reset the user's selection.
 *
 * @param {import('./types').DateTimePickerProps} props
 */
export default function DateTimePicker(props) {
  const latestProps = useRef(props);

  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const { mode, value, maximumDate } = latestProps.current;
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => latestProps.current.onConfirm(date),
      onDismiss: () => latestProps.current.onDismiss(),
      onError(error) {
        logError(`Failed to open the ${mode} picker`, error);
        latestProps.current.onDismiss();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, []);

  return null;
}
