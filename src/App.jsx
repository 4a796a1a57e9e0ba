import AppLifecycle from './components/launch/AppLifecycle';
import AppProviders from './components/launch/AppProviders';
import ErrorBoundary from './components/launch/ErrorBoundary';
import StoreGate from './components/launch/StoreGate';
import RootNavigator from './navigation/RootNavigator';

/**
 * The root component. The entry point supplies the safe-area context.
 *
 * @param {{services: import('./services/types').Services}} props
 */
export default function App({ services }) {
  return (
    <AppProviders services={services}>
      <StoreGate>
        {/* Inside the gate, so that recovering from an error keeps the one store. */}
        <ErrorBoundary>
          <AppLifecycle />
          <RootNavigator />
        </ErrorBoundary>
      </StoreGate>
    </AppProviders>
  );
}
