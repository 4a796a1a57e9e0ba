import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';

test.each([
  ['scores', 'Change takes months'],
  ['scores', 'Light, wet hair, styling products, a new parting and haircuts'],
  ['scores', 'compared only with your own earlier scores'],
  ['scores', 'patchy or painful hair loss is a reason to see a doctor'],
  ['privacy', 'part of an iPhone’s backup and of Android’s transfer'],
  ['privacy', 'it contacts only your app store'],
])('the %s page says "%s"', async (page, expectedText) => {
  await renderScreen('TextPage', { params: { page } });

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});
