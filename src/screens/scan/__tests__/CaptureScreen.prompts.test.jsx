import { screen } from '@testing-library/react-native';
import { createScan } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import {
  createCapturingScan,
  createSecondWeekState,
} from '../../../../test/scanFactories';
import { setAppState } from '../../../../test/setAppState';

function renderWithCamera({ permission = 'granted', lenses = ['front'] }) {
  const services = createFakeServices();
  services.camera.setPermission(permission);
  services.camera.listLenses.mockResolvedValue(lenses);
  return renderScreen('Capture', { state: createSecondWeekState(), services });
}

test('shows the photo tips before the first scan', async () => {
  await renderScreen('Capture');

  expect(screen.getByText('Dry hair, no product')).toBeOnTheScreen();
});

describe('a scan within 6 days', () => {
  const state = createSecondWeekState(createScan({ localDate: '2027-01-07' }));

  test('shows a warning in place of the camera', async () => {
    await renderScreen('Capture', { state });

    expect(screen.getByText('You last scanned yesterday')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-view')).toBeNull();
  });

  test('opens the camera after confirmation', async () => {
    await renderScreen('Capture', { state });

    await pressButton('Scan anyway');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });
});

describe('a capture older than 24 hours', () => {
  const options = {
    params: { scanId: 'stale' },
    state: createSecondWeekState(
      createCapturingScan({ id: 'stale', localDate: '2027-01-06' }),
    ),
  };

  test('is kept when the user declines to discard it', async () => {
    const { store } = await renderScreen('Capture', options);

    await pressButton('Not now');

    expect(store.getState().scans.ids).toEqual(['baseline', 'stale']);
  });

  test('is replaced by a new capture when the user agrees', async () => {
    const { store } = await renderScreen('Capture', options);

    await pressButton('Discard and start again');

    expect(store.getState().scans.ids).toEqual(['baseline']);
    expect(screen.getByLabelText('Step 1 of 3: Hairline')).toBeOnTheScreen();
  });
});

describe('camera access', () => {
  test('opens the camera once the permission request is granted', async () => {
    await renderWithCamera({ permission: 'undetermined' });

    await pressButton('Continue');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  test('offers system settings when the permission is denied', async () => {
    const { services } = await renderWithCamera({ permission: 'denied' });

    await pressButton('Open settings');

    expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
  });

  test('opens the camera on returning from settings with the permission', async () => {
    const { services } = await renderWithCamera({ permission: 'denied' });
    await setAppState('background');
    services.camera.setPermission('granted');

    await setAppState('active');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  test('says when the phone has no camera', async () => {
    await renderWithCamera({ lenses: [] });

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  test('uses the only lens when the remembered one is absent', async () => {
    await renderWithCamera({ lenses: ['back'] });

    expect(screen.getByTestId('camera-view')).toHaveProp('lens', 'back');
  });
});
