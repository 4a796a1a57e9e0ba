// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from '../app.json';
import App from './App';

/**
 * Registers the root component that the native projects start.
 *
 * @param {import('./services/types').Services} services
 */
export function registerApp(services) {
  function PhoneApp() {
    return (
      <SafeAreaProvider>
        <App services={services} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(appName, () => PhoneApp);
}
