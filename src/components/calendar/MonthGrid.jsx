import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { shallowEqual, useSelector } from 'react-redux';
import { addDays, addMonths, listDates } from '../../domain/dates';
import { getDayStatus } from '../../domain/routine/routineDay';
import { selectRoutine } from '../../store/selectors/routine';
import { selectScansByDate } from '../../store/selectors/scans';
import { selectToday } from '../../store/slices/sessionSlice';
import { lightColors, spacing } from '../../theme';
import { FIRST_WEEKDAY } from '../../utils/format';
import Card from '../common/Card';
import Typography from '../common/Typography';
import CalendarDay from './CalendarDay';
import DayMarker from './DayMarker';
import MonthHeader from './MonthHeader';

const LEGEND_LABELS = { scan: 'Scan', routine: 'Routine done' };

// The calendar reads its theme only once, so the colours come from `CalendarDay`.
const CALENDAR_THEME = {
  calendarBackground: lightColors.transparent,
  weekVerticalMargin: 0,
};

// `MonthHeader` replaces the calendar's header, which ignores the phone's locale.
const EmptyHeader = () => null;

/** The days of `month` (`YYYY-MM`), with a dot for a scan and a check for a finished routine. */
export default function MonthGrid({
  month,
  selectedDate,
  onMonthChange,
  onDateSelect,
}) {
  const today = useSelector(selectToday);
  const scansByDate = useSelector(selectScansByDate);
  const firstDate = `${month}-01`;
  const lastDate = addDays(addMonths(firstDate, 1), -1);
  const dates = listDates(firstDate, lastDate);
  // Only a check-in that completes or reopens a day re-renders the grid.
  const completeDates = useSelector(
    state =>
      dates.filter(
        localDate =>
          getDayStatus(selectRoutine(state), localDate) === 'complete',
      ),
    shallowEqual,
  );

  const markedDates = {};
  for (const localDate of dates) {
    markedDates[localDate] = {
      isSelected: localDate === selectedDate,
      isToday: localDate === today,
      isFuture: localDate > today,
      hasScan: localDate in scansByDate,
      isRoutineDone: completeDates.includes(localDate),
    };
  }

  // With a stable handler, the calendar re-renders only the days that changed.
  const handleDayPress = useCallback(
    day => onDateSelect(day.dateString),
    [onDateSelect],
  );

  return (
    <Card style={styles.card}>
      <MonthHeader month={month} onMonthChange={onMonthChange} />
      <View role="radiogroup" aria-label="Date">
        <Calendar
          key={month}
          current={firstDate}
          firstDay={FIRST_WEEKDAY}
          hideExtraDays
          markedDates={markedDates}
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          onDayPress={handleDayPress}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </View>
      <View aria-hidden style={styles.legend}>
        {Object.entries(LEGEND_LABELS).map(([variant, label]) => (
          <View key={variant} style={styles.legendItem}>
            <DayMarker variant={variant} />
            <Typography variant="caption" color="onSurfaceVariant">
              {label}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    paddingVertical: 6,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
