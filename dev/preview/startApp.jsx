import { AppRegistry, Dimensions } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../src/App';
import { applyPendingScenario } from './applyPendingScenario';
import { createPreviewServices } from './createPreviewServices';
import PhoneScreen from './PhoneScreen';
import {
  simulateForeground,
  simulateSystemEvents,
} from './simulateSystemEvents';
import { activity, controls } from './stores';

const DEFAULT_SERVER_KIND =
  import.meta.env.MODE === 'stand-in' ? 'standIn' : 'real';

export async function startApp(rootElement) {
  const query = new URLSearchParams(location.search);
  const services = await createPreviewServices(
    query.get('server') ?? DEFAULT_SERVER_KIND,
  );
  await applyPendingScenario(services);
  simulateSystemEvents();

  // On by default only on phones. Without it, the controls of an inactive tab stay focusable.
  enableScreens();

  // react-native-web always reports 1. Screenshots with large text need the layout to adapt.
  Dimensions.get('window').fontScale = Number(query.get('fontScale') ?? 1);

  function PreviewApp() {
    return (
      <PhoneScreen
        hasSystemBars={query.has('systemBars')}
        clock={services.clock}
      >
        <App services={services} />
      </PhoneScreen>
    );
  }

  AppRegistry.registerComponent('Whorl', () => PreviewApp);
  AppRegistry.runApplication('Whorl', { rootTag: rootElement });

  // For the control panel and the Playwright fixtures.
  window.whorlPreview = { activity, controls, services, simulateForeground };
}
