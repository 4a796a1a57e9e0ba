import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useSelector } from 'react-redux';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { pressButton } from '../../../../test/interactions';
import { selectSettings } from '../../../store/slices/settingsSlice';
import AppProviders from '../AppProviders';
import StoreGate from '../StoreGate';

function ScanWeekday() {
  return <Text>Weekday {useSelector(selectSettings).scanWeekday}</Text>;
}

const mountGate = services =>
  renderAsync(
    <AppProviders services={services}>
      <StoreGate>
        <ScanWeekday />
      </StoreGate>
    </AppProviders>,
  );

async function renderGate(prepareStorage = () => {}) {
  const services = createFakeServices();
  Object.assign(services.stateStorage.entries, {
    version: '1',
    settings: '{"scanWeekday":3}',
  });
  prepareStorage(services.stateStorage);
  await mountGate(services);
  return services;
}

const failFirstRead = storage =>
  storage.getMany.mockRejectedValueOnce(new Error('I/O error'));

test('renders its children with the stored state', async () => {
  await renderGate();

  expect(screen.getByText('Weekday 3')).toBeOnTheScreen();
});

test('shows the splash while the state is read', async () => {
  await renderGate(storage =>
    storage.getMany.mockReturnValue(new Promise(() => {})),
  );

  expect(screen.getByLabelText('Opening Whorl')).toBeOnTheScreen();
});

test('hides the native launch screen to show a failed read', async () => {
  const services = await renderGate(failFirstRead);

  expect(screen.getByText('Couldn’t open your history')).toBeOnTheScreen();
  expect(services.splashScreen.hide).toHaveBeenCalled();
});

test('opens the stored state when a failed read is retried', async () => {
  await renderGate(failFirstRead);

  await pressButton('Try again');

  expect(screen.getByText('Weekday 3')).toBeOnTheScreen();
});

test('asks for an update when the stored state is newer', async () => {
  await renderGate(storage => Object.assign(storage.entries, { version: '2' }));

  expect(screen.getByText('Update Whorl to continue')).toBeOnTheScreen();
});

test('keeps its store when the app is mounted again', async () => {
  const services = await renderGate();
  await screen.unmountAsync();

  await mountGate(services);

  expect(services.stateStorage.getMany).toHaveBeenCalledTimes(1);
});
