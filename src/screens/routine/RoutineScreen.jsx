import { useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import PillButton from '../../components/common/PillButton';
import Screen from '../../components/common/Screen';
import StatusMessage from '../../components/common/StatusMessage';
import TabHeader from '../../components/common/TabHeader';
import ArchivedTreatments from '../../components/routine/ArchivedTreatments';
import StreakCard from '../../components/routine/StreakCard';
import TreatmentCard from '../../components/routine/TreatmentCard';
import { selectActiveTreatments } from '../../store/selectors/routine';

/** The streak, each treatment's last seven days, and the archive. */
export default function RoutineScreen({ navigation }) {
  const treatments = useSelector(selectActiveTreatments);
  const hasTreatments = treatments.length > 0;
  const openForm = () => navigation.navigate('TreatmentForm');
  const addButton = (
    <PillButton
      icon="plus"
      label="Add"
      aria-label="Add a treatment"
      onPress={openForm}
    />
  );

  return (
    <Screen
      header={
        <TabHeader title="Routine" trailing={hasTreatments && addButton} />
      }
    >
      {hasTreatments ? (
        <StreakCard />
      ) : (
        <StatusMessage
          icon="checkbox-marked-circle-outline"
          title="Build your routine"
          message="Add what you use, tick it off each day and see it beside your scans."
        >
          <Button icon="plus" label="Add a treatment" onPress={openForm} />
        </StatusMessage>
      )}
      {treatments.map(treatment => (
        <TreatmentCard key={treatment.id} treatment={treatment} />
      ))}
      <ArchivedTreatments />
    </Screen>
  );
}
