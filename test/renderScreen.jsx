import { createNavigationContainerRef } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import AppProviders from '../src/components/launch/AppProviders';
import RootNavigator from '../src/navigation/RootNavigator';
import { createStore } from '../src/store/createStore';
import { createState } from './factories';
import { createFakeServices } from './fakes/createFakeServices';

const TAB_NAMES = ['Home', 'Progress', 'Calendar', 'Routine'];
const ROOT_ROUTE_NAMES = ['Onboarding', 'EraseProgress'];

// Navigators and lists set state from timers, which must fire inside `act`.
jest.useFakeTimers();
setUpTests();

function buildRoutes(route, isOnboarded) {
  if (TAB_NAMES.includes(route.name)) {
    return [{ name: 'Tabs', state: { routes: [route] } }];
  }
  if (ROOT_ROUTE_NAMES.includes(route.name)) {
    return [route];
  }
  return [{ name: isOnboarded ? 'Tabs' : 'Onboarding' }, route];
}

/** Renders the real navigator at `routeName`, over the real store and fake services. */
export async function renderScreen(
  routeName,
  { params, state = createState(), services = createFakeServices() } = {},
) {
  const { store } = createStore(services, state);
  const navigationRef = createNavigationContainerRef();
  const routes = buildRoutes(
    { name: routeName, params },
    state.device.isOnboarded,
  );

  await renderAsync(
    <SafeAreaProvider>
      <AppProviders services={services}>
        <Provider store={store}>
          <RootNavigator ref={navigationRef} initialState={{ routes }} />
        </Provider>
      </AppProviders>
    </SafeAreaProvider>,
  );

  return {
    store,
    services,
    getRouteName: () => navigationRef.getCurrentRoute().name,
  };
}
