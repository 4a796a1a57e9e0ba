import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { selectNotificationPermission } from '../../store/slices/sessionSlice';
import { requestNotificationPermission } from '../../store/thunks/notifications';
import Banner from '../common/Banner';
import PillButton from '../common/PillButton';

/** Says that reminders cannot appear while notifications are not allowed. */
export default function NotificationBanner() {
  const dispatch = useDispatch();
  const { systemSettings } = useServices();
  const permission = useSelector(selectNotificationPermission);

  if (permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      message="Whorl can’t send your reminders until you allow them."
    >
      {permission === 'denied' ? (
        <PillButton
          label="Open phone settings"
          onPress={() => systemSettings.open()}
        />
      ) : (
        <PillButton
          label="Allow notifications"
          onPress={() => dispatch(requestNotificationPermission())}
        />
      )}
    </Banner>
  );
}
