import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectActiveTreatments } from '../../store/selectors/routine';
import Button from '../common/Button';
import Illustration from '../common/Illustration';
import RowGroup from '../common/RowGroup';
import AddTreatmentRow from '../routine/AddTreatmentRow';
import TreatmentRow from '../routine/TreatmentRow';
import StepLayout from './StepLayout';

/** Lets the user add their treatments, or skip that for now. */
export default function TreatmentsStep({ onNext, ...layoutProps }) {
  const treatments = useSelector(selectActiveTreatments);
  const isEmpty = treatments.length === 0;

  return (
    <StepLayout
      title="What’s in your routine?"
      message="Add anything you use and tick it off each day. Not using anything yet? You can still take a baseline."
      footer={
        <Button
          variant={isEmpty ? 'tonal' : 'primary'}
          label={isEmpty ? 'Skip for now' : 'Continue'}
          onPress={onNext}
        />
      }
      {...layoutProps}
    >
      <RowGroup>
        {treatments.map(treatment => (
          <TreatmentRow key={treatment.id} treatment={treatment} />
        ))}
        <AddTreatmentRow />
      </RowGroup>
      {isEmpty && (
        <View style={styles.illustration}>
          <Illustration icon="checkbox-marked-circle-outline" />
        </View>
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, justifyContent: 'center' },
});
