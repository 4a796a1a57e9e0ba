import { serializeEntries } from '../../src/store/persistence/storedEntries';
import { PERSISTED_SLICE_NAMES } from '../../src/store/rootReducer';
import { PENDING_SCENARIO_KEY } from './scenario';
import { activity, controls, DEFAULT_CONTROLS } from './stores';

async function fetchBlob(url) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`${url} responded with status ${response.status}.`);
  }
  return response.blob();
}

async function writeFiles(files, fileUrls) {
  const urls = [...new Set(Object.values(fileUrls))];
  const blobRequests = new Map(urls.map(url => [url, fetchBlob(url)]));
  await Promise.all(
    Object.entries(fileUrls).map(async ([path, url]) =>
      files.writeBlob(path, await blobRequests.get(url)),
    ),
  );
}

function writeState(stateStorage, state) {
  const sliceNames = PERSISTED_SLICE_NAMES.filter(name => name in state);
  return stateStorage.setMany(serializeEntries(state, sliceNames));
}

/** Replaces the contents of the simulated phone, if a scenario is pending. */
export async function applyPendingScenario(services) {
  /** @type {?import('./scenario').Scenario} */
  const scenario = JSON.parse(sessionStorage.getItem(PENDING_SCENARIO_KEY));
  if (!scenario) {
    return;
  }

  localStorage.clear();
  activity.setState({ calls: [], reminders: [] });
  // The scenario's injected faults must not affect the writes below.
  controls.setState(DEFAULT_CONTROLS);
  await services.files.removeAll();

  await writeFiles(services.files, scenario.fileUrls ?? {});
  if (scenario.deviceId) {
    await services.secureStorage.setDeviceId(scenario.deviceId);
  }
  if (scenario.state) {
    await writeState(services.stateStorage, scenario.state);
  }
  controls.setState(scenario.controls);
  sessionStorage.removeItem(PENDING_SCENARIO_KEY);
}
