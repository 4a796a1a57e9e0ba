import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import DiscardGuard from '../../components/common/DiscardGuard';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import DeleteTreatmentDialog from '../../components/routine/DeleteTreatmentDialog';
import TreatmentFields from '../../components/routine/TreatmentFields';
import {
  ALL_WEEKDAYS,
  getChosenSchedule,
} from '../../domain/routine/treatmentSchedule';
import { treatmentFormSchema } from '../../domain/routine/treatmentSchema';
import { selectToday } from '../../store/slices/sessionSlice';
import { selectTreatmentById } from '../../store/slices/treatmentsSlice';
import { addTreatment, editTreatment } from '../../store/thunks/routine';

function getDefaultValues(treatment, today) {
  if (!treatment) {
    return {
      name: '',
      kind: 'topical',
      doseNote: '',
      startDate: today,
      weekdays: ALL_WEEKDAYS,
      dosesPerDay: 1,
    };
  }
  const { name, kind, doseNote, startDate } = treatment;
  const { weekdays, dosesPerDay } = getChosenSchedule(treatment);
  return { name, kind, doseNote, startDate, weekdays, dosesPerDay };
}

/** Adds a treatment, or edits or deletes the one named by `treatmentId`. */
export default function TreatmentFormScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const treatmentId = route.params?.treatmentId;
  const treatment = useSelector(state =>
    selectTreatmentById(state, treatmentId),
  );
  const today = useSelector(selectToday);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getDefaultValues(treatment, today),
    mode: 'onChange',
    resolver: zodResolver(treatmentFormSchema),
  });
  const [isDeleting, setIsDeleting] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  // Closes after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function saveTreatment(values) {
    dispatch(
      treatmentId ? editTreatment(treatmentId, values) : addTreatment(values),
    );
    setIsFinished(true);
  }

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label="Delete treatment"
      onPress={() => setIsDeleting(true)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          variant="close"
          title={treatmentId ? 'Edit treatment' : 'New treatment'}
          trailing={treatment && deleteButton}
        />
      }
      footer={
        <Button
          label="Save"
          disabled={formState.isSubmitting || isFinished}
          onPress={handleSubmit(saveTreatment)}
        />
      }
    >
      <TreatmentFields control={control} />
      {isDeleting && !isFinished && (
        <DeleteTreatmentDialog
          treatment={treatment}
          onDeleted={() => setIsFinished(true)}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      <DiscardGuard
        isEnabled={formState.isDirty && !isFinished}
        title="Discard your changes?"
        message="What you entered hasn’t been saved."
        cancelLabel="Keep editing"
      />
    </Screen>
  );
}
