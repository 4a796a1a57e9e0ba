import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTINE_BENEFITS } from '../../content/onboarding';
import { selectActiveTreatments } from '../../store/selectors/routine';
import Button from '../common/Button';
import Illustration from '../common/Illustration';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import AddTreatmentRow from '../routine/AddTreatmentRow';
import TreatmentRow from '../routine/TreatmentRow';
import StepLayout from './StepLayout';

const TITLE = 'What’s in your routine?';

/** Lets the user add their treatments, or skip that for now. */
export default function TreatmentsStep({ onNext, ...layoutProps }) {
  const navigation = useNavigation();
  const treatments = useSelector(selectActiveTreatments);

  if (treatments.length > 0) {
    return (
      <StepLayout
        title={TITLE}
        message="Add anything else you use. You can change these later in Routine."
        footer={<Button label="Continue" onPress={onNext} />}
        {...layoutProps}
      >
        <RowGroup>
          {treatments.map(treatment => (
            <TreatmentRow key={treatment.id} treatment={treatment} />
          ))}
          <AddTreatmentRow />
        </RowGroup>
      </StepLayout>
    );
  }
  return (
    <StepLayout
      title={TITLE}
      message="Add anything you already use. If there is nothing yet, you can still take a baseline."
      footer={
        <>
          <Button
            icon="plus"
            label="Add a treatment"
            onPress={() => navigation.navigate('TreatmentForm')}
          />
          <Button variant="text" label="Skip for now" onPress={onNext} />
        </>
      }
      {...layoutProps}
    >
      <Illustration icon="water-outline" />
      <RowGroup>
        {ROUTINE_BENEFITS.map(benefit => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </RowGroup>
    </StepLayout>
  );
}
