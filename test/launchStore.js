import { createStore } from '../src/store/createStore';
import { createState } from './factories';
import { writeScanFiles } from './fakes/createFakeFiles';
import { createFakeServices } from './fakes/createFakeServices';

/** Creates the real store and waits until it has read the stored state. */
export async function launchStore(services, preloadedState) {
  const { store, persistor } = createStore(services, preloadedState);
  await new Promise(resolve => persistor.subscribe(resolve));
  await persistor.flush();
  return store;
}

/** Launches a store on new fakes, with `createState(options)` and its photo files. */
export async function setUpStore(options = {}) {
  const services = createFakeServices();
  writeScanFiles(services.files, options.scans ?? []);
  const store = await launchStore(services, createState(options));
  return { store, services, server: services.server };
}

/**
 * Simulates a kill: launches a store on a copy of what is stored at this
 * moment, so that later writes of the first store cannot affect it.
 */
export async function relaunchStore(previousServices) {
  const { clock, files, reminders, secureStorage, server } = previousServices;
  const services = createFakeServices({
    clock,
    files,
    reminders,
    secureStorage,
    server,
  });
  Object.assign(
    services.stateStorage.entries,
    previousServices.stateStorage.entries,
  );
  return { store: await launchStore(services), services };
}
