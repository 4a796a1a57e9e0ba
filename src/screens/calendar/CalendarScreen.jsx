import { useState } from 'react';
import { useSelector } from 'react-redux';
import DayDetails from '../../components/calendar/DayDetails';
import MonthGrid from '../../components/calendar/MonthGrid';
import PillButton from '../../components/common/PillButton';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import { getMonth } from '../../domain/dates';
import { selectToday } from '../../store/slices/sessionSlice';

/** A month grid above the scans and check-ins of the selected date. */
export default function CalendarScreen() {
  const today = useSelector(selectToday);
  // Null until the user chooses, so that both follow today across midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const [chosenMonth, setChosenMonth] = useState(null);
  const selectedDate = chosenDate ?? today;
  const month = chosenMonth ?? getMonth(selectedDate);
  const isShowingToday = selectedDate === today && month === getMonth(today);

  function showToday() {
    setChosenDate(null);
    setChosenMonth(null);
  }

  const todayButton = (
    <PillButton icon="calendar-today" label="Today" onPress={showToday} />
  );

  return (
    <Screen
      header={
        <TabHeader title="Calendar" trailing={!isShowingToday && todayButton} />
      }
    >
      <MonthGrid
        month={month}
        selectedDate={selectedDate}
        onMonthChange={setChosenMonth}
        onDateSelect={setChosenDate}
      />
      <DayDetails key={selectedDate} localDate={selectedDate} />
    </Screen>
  );
}
