import { act } from '@testing-library/react-native';
import { createScan, createState } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { refreshEntitlement } from '../../store/thunks/subscription';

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
