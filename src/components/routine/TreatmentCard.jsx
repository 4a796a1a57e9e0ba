import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { addDays, DAYS_PER_WEEK, listDates } from '../../domain/dates';
import { selectToday } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import Card from '../common/Card';
import CheckInCell from './CheckInCell';
import TreatmentRow from './TreatmentRow';

/** A treatment with its check-ins of the last seven days. */
export default function TreatmentCard({ treatment }) {
  const today = useSelector(selectToday);
  const dates = listDates(addDays(today, 1 - DAYS_PER_WEEK), today);

  return (
    <Card style={styles.card}>
      <TreatmentRow treatment={treatment} style={styles.summary} />
      <View style={styles.week}>
        {dates.map(localDate => (
          <CheckInCell
            key={localDate}
            treatment={treatment}
            localDate={localDate}
            isToday={localDate === today}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingBottom: 0 },
  summary: { paddingHorizontal: spacing.md },
  week: { flexDirection: 'row' },
});
