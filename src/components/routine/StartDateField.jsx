import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { toInstant, toLocalDate } from '../../domain/dates';
import { selectToday } from '../../store/slices/sessionSlice';
import { formatDate } from '../../utils/format';
import LabelledField from '../common/LabelledField';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

const LABEL = 'Start date';

/** The date on which a treatment began: today or earlier. */
export default function StartDateField({ value, onChange }) {
  const { DateTimePicker } = useServices();
  const today = useSelector(selectToday);
  const [isPicking, setIsPicking] = useState(false);
  const dateText = formatDate(value, 'dayMonthYear');

  function handleConfirm(date) {
    setIsPicking(false);
    onChange(toLocalDate(date));
  }

  return (
    <LabelledField
      label={LABEL}
      hint="Marked on your progress chart. Days before you added it never count as missed."
    >
      <RowGroup>
        <ListRow
          aria-label={`${LABEL}, ${dateText}`}
          icon="calendar-start-outline"
          title={dateText}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={LABEL}
          value={toInstant(value, '12:00')}
          maximumDate={toInstant(today, '23:59')}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </LabelledField>
  );
}
