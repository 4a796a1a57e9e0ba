import dayjs from 'dayjs';
import { useState } from 'react';
import { Modal } from 'react-native';
import { useTheme } from 'react-native-paper';
import { createColorVariables } from './createColorVariables';
import PickerWheel from './PickerWheel';
import './dateTimePicker.css';

const FIRST_YEAR = 1970;
const LAST_DATE = new Date(2099, 11, 31);

function listWheels(mode, date, maximum) {
  if (mode === 'time') {
    return [
      { label: 'Hour', unit: 'hour', format: 'HH', first: 0, last: 23 },
      { label: 'Minute', unit: 'minute', format: 'mm', first: 0, last: 59 },
    ];
  }
  const lastDay = date.isSame(maximum, 'month')
    ? maximum.date()
    : date.daysInMonth();
  const lastMonth = date.isSame(maximum, 'year') ? maximum.month() : 11;
  return [
    { label: 'Day', unit: 'date', format: 'D', first: 1, last: lastDay },
    {
      label: 'Month',
      unit: 'month',
      format: 'MMMM',
      first: 0,
      last: lastMonth,
    },
    {
      label: 'Year',
      unit: 'year',
      format: 'YYYY',
      first: FIRST_YEAR,
      last: maximum.year(),
    },
  ];
}

function listOptions(date, { unit, format, first, last }) {
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    value: first + index,
    label: date.set(unit, first + index).format(format),
  }));
}

/** A sheet with scrolling wheels, in place of the system's date and time picker. */
export default function DateTimePicker({
  mode,
  title,
  value,
  maximumDate = LAST_DATE,
  onConfirm,
  onDismiss,
}) {
  const { colors } = useTheme();
  const [date, setDate] = useState(dayjs(value));
  const maximum = dayjs(maximumDate);

  function setUnit(unit, unitValue) {
    const nextDate = date.set(unit, unitValue);
    setDate(nextDate.isAfter(maximum, 'day') ? maximum : nextDate);
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <div className="picker" style={createColorVariables(colors)}>
        <div className="picker-backdrop" onClick={() => onDismiss()} />
        <div className="picker-sheet">
          <h2>{title}</h2>
          <div className="picker-wheels">
            {listWheels(mode, date, maximum).map(wheel => (
              <PickerWheel
                key={wheel.unit}
                label={wheel.label}
                options={listOptions(date, wheel)}
                value={date.get(wheel.unit)}
                onChange={unitValue => setUnit(wheel.unit, unitValue)}
              />
            ))}
          </div>
          <div className="picker-actions">
            <button onClick={() => onDismiss()}>Cancel</button>
            <button onClick={() => onConfirm(date.toDate())}>Done</button>
          </div>
        </div>
      </div>
    </Modal>
  );
}
