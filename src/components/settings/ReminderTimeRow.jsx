import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { toInstant, toLocalTime } from '../../domain/dates';
import { formatTime } from '../../utils/format';
import ListRow from '../common/ListRow';
import Typography from '../common/Typography';

// No time zone changed its clocks on this date, so every time exists on it.
const PICKER_DATE = '2023-01-15';

/** Shows a reminder's `time` (`HH:mm`) and opens the system's time picker. */
export default function ReminderTimeRow({ label, time, onChange }) {
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  function handleConfirm(date) {
    setIsPicking(false);
    onChange(toLocalTime(date));
  }

  return (
    <>
      <ListRow
        aria-label={`${label}, ${formatTime(time)}`}
        icon="clock-outline"
        title="Time"
        trailing={
          <Typography variant="bodyStrong" color="primary">
            {formatTime(time)}
          </Typography>
        }
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={label}
          value={toInstant(PICKER_DATE, time)}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
