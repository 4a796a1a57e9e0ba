import { act } from '@testing-library/react-native';
import { createScan, createState } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { refreshEntitlement } from '../../store/thunks/subscription';

test.each([
  ['scan', 'Home'],
  ['routine', 'Routine'],
])('a press on a %s reminder opens %s', async (kind, expectedRouteName) => {
  const { services, getRouteName } = await renderScreen('Settings');

  await act(async () => services.reminders.pressReminder(kind));

  expect(getRouteName()).toBe(expectedRouteName);
});

test.each(['Timeline', 'Compare', 'Report', 'ImportPhotos'])(
  'closes %s when Whorl Plus ends',
  async routeName => {
    const { store, services, getRouteName } = await renderScreen(routeName, {
      state: createState({ hasPlus: true, scans: [createScan()] }),
    });
    services.billing.controls.setState({ entitlement: 'expired' });

    await act(() => store.dispatch(refreshEntitlement()));

    expect(getRouteName()).toBe('Home');
  },
);
