import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { countDoses, listCheckIns } from '../../domain/routine/routineDay';
import { selectActiveTreatments } from '../../store/selectors/routine';
import { selectCheckIns } from '../../store/slices/checkInsSlice';
import { selectToday } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import AddTreatmentRow from './AddTreatmentRow';
import DoseList from './DoseList';

function describeProgress({ dueCount, takenCount }) {
  return takenCount === dueCount
    ? 'All done'
    : `${takenCount} of ${dueCount} done`;
}

/** Home's section with today's doses. */
export default function TodayChecklist() {
  const today = useSelector(selectToday);
  const treatments = useSelector(selectActiveTreatments);
  const routine = { treatments, checkIns: useSelector(selectCheckIns) };
  const todayCheckIns = listCheckIns(routine, today);
  const isAnythingDue = todayCheckIns.length > 0;

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Today’s routine"
        detail={isAnythingDue && describeProgress(countDoses(routine, today))}
      />
      {isAnythingDue && <DoseList checkIns={todayCheckIns} />}
      {!isAnythingDue && (
        <RowGroup>
          {treatments.length === 0 ? (
            <AddTreatmentRow subtitle="Tick it off here each day" />
          ) : (
            <ListRow
              icon="calendar-check-outline"
              title="Nothing is due today"
              subtitle="Days like this never break a streak"
            />
          )}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
