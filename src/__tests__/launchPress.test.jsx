import { renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { advanceTimers } from '../../test/interactions';
import '../../test/native/installNativeModules';
import { setUpStore } from '../../test/launchStore';
import App from '../App';
import { createReminders } from '../services/createReminders';

const PRESS_EVENT_TYPE = 1;

jest.useFakeTimers();

test('opens Routine when a routine reminder launches the app', async () => {
  const { services } = await setUpStore();
  const reminders = createReminders(services);
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: PRESS_EVENT_TYPE,
    detail: { notification: { data: { kind: 'routine' } } },
  });

  await renderAsync(<App services={{ ...services, reminders }} />);
  await advanceTimers(1000);

  expect(screen.getByRole('tab', { name: 'Routine' })).toBeSelected();
});
