import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { toInstant, toLocalDate } from '../../domain/dates';
import { selectToday } from '../../store/slices/sessionSlice';
import ListRow from './ListRow';

/** A row that opens a picker for today's date or an earlier one. `localDate` may be null. */
export default function DateRow({
  pickerTitle,
  localDate,
  onChange,
  ...rowProps
}) {
  const { DateTimePicker } = useServices();
  const today = useSelector(selectToday);
  const [isPicking, setIsPicking] = useState(false);

  function handleConfirm(date) {
    setIsPicking(false);
    onChange(toLocalDate(date));
  }

  return (
    <>
      <ListRow onPress={() => setIsPicking(true)} {...rowProps} />
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={pickerTitle}
          value={toInstant(localDate ?? today, '12:00')}
          maximumDate={toInstant(today, '23:59')}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
