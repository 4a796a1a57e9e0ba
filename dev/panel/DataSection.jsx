import { toLocalDate } from '../../src/domain/dates';
import { createDemoHistory } from '../demo/createDemoHistory';
import { PENDING_SCENARIO_KEY } from '../preview/scenario';
import { controls } from '../preview/stores';

const demoPhotoUrls = import.meta.glob('../demo/photos/*.jpg', {
  eager: true,
  import: 'default',
});

function createDemoScenario() {
  const { clockOffsetMs } = controls.getState();
  const today = toLocalDate(Date.now() + clockOffsetMs);
  return {
    ...createDemoHistory(
      today,
      fileName => demoPhotoUrls[`../demo/photos/${fileName}`],
    ),
    controls: {
      clockOffsetMs,
      entitlement: 'paid',
      cameraPermission: 'granted',
      notificationPermission: 'granted',
    },
  };
}

/** Replaces the contents of the simulated phone, or restarts the app. */
export default function DataSection({ onRestart }) {
  function loadScenario(scenario) {
    sessionStorage.setItem(PENDING_SCENARIO_KEY, JSON.stringify(scenario));
    onRestart();
  }

  return (
    <section>
      <h2>Data</h2>
      <p>
        The demo history has 26 weekly scans, a routine and Whorl Plus. It
        replaces what the app holds now.
      </p>
      <button
        className="primary"
        onClick={() => loadScenario(createDemoScenario())}
      >
        Load demo history
      </button>
      <div className="row">
        <button onClick={onRestart}>Restart app</button>
        <button onClick={() => loadScenario({})}>Reset to fresh install</button>
      </div>
    </section>
  );
}
