import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../../store/slices/sessionSlice';
import { requestNotificationPermission } from '../../store/thunks/notifications';
import { logError } from '../../utils/logError';
import Button from '../common/Button';
import NotificationExamples from './NotificationExamples';
import StepLayout from './StepLayout';

/** Explains the reminders before the system's prompt. Any answer continues. */
export default function NotificationsStep({ onNext, ...layoutProps }) {
  const dispatch = useDispatch();
  const [isRequesting, setIsRequesting] = useState(false);

  async function handleAllow() {
    setIsRequesting(true);
    try {
      await dispatch(requestNotificationPermission());
    } catch (error) {
      logError('Failed to request the notification permission', error);
      dispatch(toastShown('Reminders are off. You can try again in Settings.'));
    }
    onNext();
  }

  return (
    <StepLayout
      title="A quiet reminder"
      message="Reminders never mention hair or name a treatment, so they are safe on your lock screen."
      footer={
        <>
          <Button
            label="Turn on reminders"
            icon="bell-outline"
            isLoading={isRequesting}
            onPress={handleAllow}
          />
          <Button variant="text" label="Not now" onPress={onNext} />
        </>
      }
      {...layoutProps}
    >
      <NotificationExamples />
    </StepLayout>
  );
}
