import { formatDate } from '../../utils/format';
import DateRow from '../common/DateRow';
import LabelledField from '../common/LabelledField';
import RowGroup from '../common/RowGroup';

const LABEL = 'Start date';

/** The date on which a treatment began: today or earlier. */
export default function StartDateField({ value, onChange }) {
  const dateText = formatDate(value, 'dayMonthYear');

  return (
    <LabelledField
      label={LABEL}
      hint="Days before you add it never count as missed."
    >
      <RowGroup>
        <DateRow
          aria-label={`${LABEL}, ${dateText}`}
          icon="calendar-start-outline"
          title={dateText}
          pickerTitle={LABEL}
          localDate={value}
          onChange={onChange}
        />
      </RowGroup>
    </LabelledField>
  );
}
