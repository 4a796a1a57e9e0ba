import { StyleSheet, View } from 'react-native';
import { addMonths, getMonth } from '../../domain/dates';
import { spacing } from '../../theme';
import {
  formatDate,
  formatWeekday,
  ORDERED_WEEKDAYS,
} from '../../utils/format';
import IconButton from '../common/IconButton';
import Typography from '../common/Typography';

/** The name of `month` (`YYYY-MM`), its arrows and the weekday initials. */
export default function MonthHeader({ month, onMonthChange }) {
  const firstDate = `${month}-01`;
  const shiftMonth = monthCount =>
    onMonthChange(getMonth(addMonths(firstDate, monthCount)));

  return (
    <View>
      <View style={styles.row}>
        <View aria-live="polite" collapsable={false} style={styles.title}>
          <Typography
            role="heading"
            variant="subheading"
            maxFontSizeMultiplier={1.5}
          >
            {formatDate(firstDate, 'monthYear')}
          </Typography>
        </View>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {ORDERED_WEEKDAYS.map(weekday => (
          <Typography
            key={weekday}
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'narrowWeekday')}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: 10 },
  weekday: { flex: 1, paddingBottom: spacing.xs },
});
