import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { selectSettings } from '../../../store/slices/settingsSlice';

const getPicker = () => screen.getByTestId('date-time-picker');

test('changes the scan weekday', async () => {
  const { store } = await renderScreen('Settings');

  await pressControl('radio', 'Sunday');

  expect(selectSettings(store.getState()).scanWeekday).toBe(0);
});

test.each([
  ['scanReminderTime', /Scan reminder time/],
  ['dailyReminderTime', /Daily reminder time/],
])('changes %s with the time picker', async (settingName, rowName) => {
  const { store } = await renderScreen('Settings');

  await pressButton(rowName);
  await fireEventAsync(getPicker(), 'confirm', new Date('2027-01-08T07:05'));

  expect(selectSettings(store.getState())[settingName]).toBe('07:05');
});

test.each([
  ['scanReminderOn', 'Scan reminder'],
  ['dailyReminderOn', 'Daily reminder'],
])('switches %s off', async (settingName, rowName) => {
  const { store } = await renderScreen('Settings');

  await pressControl('switch', rowName);

  expect(selectSettings(store.getState())[settingName]).toBe(false);
});
