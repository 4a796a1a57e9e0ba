import { act } from '@testing-library/react-native';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';

const pressReminder = ({ reminders }, kind) =>
  act(async () => reminders.pressReminder(kind));

test.each([
  ['scan', 'Home'],
  ['routine', 'Routine'],
])('a %s reminder opens %s from another screen', async (kind, tabName) => {
  const { services, getRouteName } = await renderScreen('Settings');

  await pressReminder(services, kind);

  expect(getRouteName()).toBe(tabName);
});

test('a second reminder of the same kind opens its tab again', async () => {
  const { services, getRouteName } = await renderScreen('Home');
  await pressReminder(services, 'routine');
  await pressControl('tab', 'Home');

  await pressReminder(services, 'routine');

  expect(getRouteName()).toBe('Routine');
});
