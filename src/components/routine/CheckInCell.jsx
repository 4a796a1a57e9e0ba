import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  advanceDoses,
  findCheckIn,
  isSameCheckIn,
} from '../../domain/routine/routineDay';
import { selectCheckIns } from '../../store/slices/checkInsSlice';
import { recordDoses } from '../../store/thunks/routine';
import { spacing, useTheme } from '../../theme';
import { formatDate } from '../../utils/format';
import Touchable from '../common/Touchable';
import Typography from '../common/Typography';
import CheckMark, { CHECK_MARK_SIZE } from './CheckMark';

const DASH_HEIGHT = 2;

/** One date of a treatment's 7-day row: a checkbox, or a dash when it is not due. */
export default function CheckInCell({ treatment, localDate, isToday }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  // With this equality function, a check-in re-renders only its own cell.
  const checkIn = useSelector(
    state => findCheckIn(treatment, selectCheckIns(state), localDate),
    isSameCheckIn,
  );
  const dayLabel = (
    <Typography
      variant={isToday ? 'captionStrong' : 'caption'}
      color={isToday ? 'onSurface' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={1.1}
      numberOfLines={1}
    >
      {isToday ? 'Today' : formatDate(localDate, 'shortWeekday')}
    </Typography>
  );

  if (!checkIn) {
    return (
      <View aria-hidden style={styles.cell}>
        {dayLabel}
        <View
          style={[styles.dash, { backgroundColor: colors.outlineVariant }]}
        />
      </View>
    );
  }

  const { doseCount, takenDoseIndexes, isDone } = checkIn;
  const takenCount = takenDoseIndexes.length;
  const dateText = isToday ? 'today' : formatDate(localDate, 'weekdayDayMonth');
  const doseText = doseCount > 1 ? `, ${takenCount} of ${doseCount} done` : '';

  return (
    <Touchable
      role="checkbox"
      aria-label={`${treatment.name}, ${dateText}${doseText}`}
      aria-checked={takenCount > 0 && !isDone ? 'mixed' : isDone}
      onPress={() => dispatch(recordDoses(checkIn, advanceDoses(checkIn)))}
      style={styles.cell}
    >
      {dayLabel}
      <CheckMark fraction={takenCount / doseCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.lg,
  },
  dash: {
    width: 18,
    height: DASH_HEIGHT,
    marginVertical: (CHECK_MARK_SIZE - DASH_HEIGHT) / 2,
    borderRadius: DASH_HEIGHT / 2,
  },
});
