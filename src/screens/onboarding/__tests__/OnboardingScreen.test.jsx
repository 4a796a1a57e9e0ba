import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createState } from '../../../../test/factories';
import { enterText, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { selectNotificationPermission } from '../../../store/slices/sessionSlice';

const BUTTONS_TO_SCHEDULE = ['Get started', 'I understand'];
const BUTTONS_TO_TREATMENTS = [...BUTTONS_TO_SCHEDULE, 'Continue'];
const BUTTONS_TO_NOTIFICATIONS = [...BUTTONS_TO_TREATMENTS, 'Skip for now'];

async function renderOnboarding(buttonNames = []) {
  const state = createState({
    device: { disclaimerAcceptedAt: null, isOnboarded: false },
    session: { notificationPermission: 'undetermined' },
    settings: { scanWeekday: 0 },
  });
  const rendered = await renderScreen('Onboarding', { state });
  for (const name of buttonNames) {
    await pressButton(name);
  }
  return rendered;
}

test('offers to restore a backup on the welcome step', async () => {
  const { getRouteName } = await renderOnboarding(['Restore a backup']);

  expect(getRouteName()).toBe('Restore');
});

test('shows the wellness disclaimer before asking anything', async () => {
  await renderOnboarding(['Get started']);

  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

test('says what happens to photos before the first upload', async () => {
  await renderOnboarding(['Get started']);

  expect(
    screen.getByText(
      /Whorl’s server for analysis. They are never sold, used for advertising or used for training/,
    ),
  ).toBeOnTheScreen();
});

test('opens the privacy page', async () => {
  const { getRouteName } = await renderOnboarding([
    'Get started',
    'Read about privacy',
  ]);

  expect(getRouteName()).toBe('TextPage');
});

test('preselects the current weekday as the scan day', async () => {
  await renderOnboarding(BUTTONS_TO_SCHEDULE);

  expect(screen.getByRole('radio', { name: 'Friday' })).toBeChecked();
});

test('lists a treatment that was added on the treatments step', async () => {
  await renderOnboarding([...BUTTONS_TO_TREATMENTS, 'Add a treatment']);

  await enterText('Name', 'Serum');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /Edit Serum/ }),
  ).toBeOnTheScreen();
});

test('schedules reminders once notifications are allowed', async () => {
  const { services } = await renderOnboarding(BUTTONS_TO_NOTIFICATIONS);

  await pressButton('Turn on reminders');

  expect(services.reminders.scheduledReminders[0].id).toBe('scan-2027-01-15');
});

test('leads to Home when notifications are denied', async () => {
  const { getRouteName, services, store } = await renderOnboarding(
    BUTTONS_TO_NOTIFICATIONS,
  );
  services.reminders.setPermission('denied');

  await pressButton('Turn on reminders');

  expect(selectNotificationPermission(store.getState())).toBe('denied');
  expect(getRouteName()).toBe('Home');
});

test('leads to Home without the system prompt after "Not now"', async () => {
  const { getRouteName, services } = await renderOnboarding(
    BUTTONS_TO_NOTIFICATIONS,
  );

  await pressButton('Not now');

  expect(services.reminders.requestPermission).not.toHaveBeenCalled();
  expect(getRouteName()).toBe('Home');
});

test('returns to the previous step with the back button', async () => {
  await renderOnboarding([...BUTTONS_TO_SCHEDULE, 'Back']);

  expect(screen.getByText('Before you start')).toBeOnTheScreen();
});

test('returns to the previous step with the Android back action', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderOnboarding(BUTTONS_TO_SCHEDULE);

  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(screen.getByText('Before you start')).toBeOnTheScreen();
  platform.restore();
});
