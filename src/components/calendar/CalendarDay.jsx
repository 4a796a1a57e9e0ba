import { StyleSheet, View } from 'react-native';
import { radii, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { formatDate } from '../../utils/format';
import Touchable from '../common/Touchable';
import Typography from '../common/Typography';
import DayMarker, { DAY_MARKER_SIZE } from './DayMarker';

function getColors({ isSelected, isToday, isFuture }) {
  if (isSelected) {
    return { color: 'onPrimary', containerColor: 'primary' };
  }
  if (isToday) {
    return { color: 'primary', containerColor: 'primaryContainer' };
  }
  const color = isFuture ? 'onSurfaceVariant' : 'onSurface';
  return { color, containerColor: 'transparent' };
}

function describeDay(localDate, { isToday, hasScan, isRoutineDone }) {
  return [
    isToday && 'Today',
    formatDate(localDate, 'weekdayDayMonth'),
    hasScan && 'scan',
    isRoutineDone && 'routine done',
  ]
    .filter(Boolean)
    .join(', ');
}

/** One cell of the month grid. The props are those of the calendar's `dayComponent`. */
export default function CalendarDay({ date, marking, onPress }) {
  const { colors } = useTheme();
  const { isSelected, isToday, hasScan, isRoutineDone } = marking;
  const { color, containerColor } = getColors(marking);
  const markerColor = isSelected ? color : undefined;

  return (
    <Touchable
      role="radio"
      aria-label={describeDay(date.dateString, marking)}
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      style={[styles.day, { backgroundColor: colors[containerColor] }]}
    >
      <Typography
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={color}
        maxFontSizeMultiplier={1.4}
        style={styles.number}
      >
        {date.day}
      </Typography>
      <View style={styles.markers}>
        {hasScan && <DayMarker variant="scan" color={markerColor} />}
        {isRoutineDone && <DayMarker variant="routine" color={markerColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    overflow: 'hidden',
    borderRadius: radii.button,
  },
  number: { lineHeight: 22 },
  markers: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: DAY_MARKER_SIZE,
  },
});
