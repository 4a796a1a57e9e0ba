import Button from '../common/Button';
import ReminderSettings from '../settings/ReminderSettings';
import StepLayout from './StepLayout';

/** Asks for the scan weekday and the reminder times. */
export default function ScheduleStep({ onNext, ...layoutProps }) {
  return (
    <StepLayout
      title="Pick your scan day"
      message="The same day each week makes your photos easier to compare. You can change it later."
      footer={<Button label="Continue" onPress={onNext} />}
      {...layoutProps}
    >
      <ReminderSettings />
    </StepLayout>
  );
}
