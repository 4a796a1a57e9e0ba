import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FREQUENCY_LABELS } from '../../content/routine';
import { DOSES_PER_DAY_VALUES } from '../../domain/routine/treatmentSchema';
import { spacing } from '../../theme';
import { toggleNumber } from '../../utils/toggleNumber';
import LabelledField from '../common/LabelledField';
import SegmentedControl from '../common/SegmentedControl';
import FormTextField from './FormTextField';
import KindPicker from './KindPicker';
import StartDateField from './StartDateField';
import WeekdayPicker from './WeekdayPicker';

const FREQUENCY_OPTIONS = DOSES_PER_DAY_VALUES.map(value => ({
  value,
  label: FREQUENCY_LABELS[value],
}));

/** The inputs of the treatment form. Text fields come first, above the keyboard. */
export default function TreatmentFields({ control }) {
  const kind = useController({ control, name: 'kind' });
  const weekdays = useController({ control, name: 'weekdays' });
  const dosesPerDay = useController({ control, name: 'dosesPerDay' });
  const startDate = useController({ control, name: 'startDate' });

  function toggleWeekday(weekday) {
    weekdays.field.onChange(toggleNumber(weekdays.field.value, weekday));
  }

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What you call it"
      />
      <FormTextField
        control={control}
        name="doseNote"
        label="Dose or note (optional)"
        autoCapitalize="none"
      />
      <LabelledField label="Type">
        <KindPicker
          label="Type"
          value={kind.field.value}
          onChange={kind.field.onChange}
        />
      </LabelledField>
      <LabelledField
        label="Days"
        errorMessage={weekdays.fieldState.error?.message}
      >
        <WeekdayPicker
          variant="multiple"
          label="Days"
          selectedWeekdays={weekdays.field.value}
          onPress={toggleWeekday}
        />
      </LabelledField>
      <LabelledField label="Times a day">
        <SegmentedControl
          label="Times a day"
          options={FREQUENCY_OPTIONS}
          value={dosesPerDay.field.value}
          onChange={dosesPerDay.field.onChange}
        />
      </LabelledField>
      <StartDateField
        value={startDate.field.value}
        onChange={startDate.field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
