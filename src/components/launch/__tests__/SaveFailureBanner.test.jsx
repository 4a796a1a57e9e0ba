import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { flushState } from '../../../store/thunks/persistence';

test('reports a failed write and stores the change on a retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { store, services } = await renderScreen('Settings');
  await store.dispatch(flushState());
  services.stateStorage.setMany.mockRejectedValueOnce(new Error('Disk full'));
  await pressControl('radio', 'Tuesday');
  const banner = await screen.findByText('Your latest changes aren’t saved');

  await pressButton('Save again');

  expect(banner).not.toBeOnTheScreen();
  expect(services.stateStorage.entries.settings).toContain('"scanWeekday":2');
});
