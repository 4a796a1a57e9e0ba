import { createScan, createState } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  launchStore,
  relaunchStore,
  setUpStore,
} from '../../../../test/launchStore';
import { createTreatment } from '../../../../test/routineFactories';
import { createStore } from '../../createStore';
import { historyReplaced } from '../../rootActions';
import {
  selectHasWriteFailed,
  selectReadFailure,
} from '../../slices/sessionSlice';
import { selectSettings, settingsChanged } from '../../slices/settingsSlice';
import { flushState } from '../../thunks/persistence';

const STORED_ENTRIES = { version: '1', settings: '{"scanWeekday":3}' };

function createServicesWithEntries(entries) {
  const services = createFakeServices();
  Object.assign(services.stateStorage.entries, STORED_ENTRIES, entries);
  return services;
}

const listWrittenKeys = ({ stateStorage }) =>
  stateStorage.setMany.mock.calls.map(([entries]) => Object.keys(entries));

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('writing', () => {
  test('stores only the slice that changed', async () => {
    const services = createFakeServices();
    const store = await launchStore(services);
    services.stateStorage.setMany.mockClear();

    store.dispatch(settingsChanged({ scanWeekday: 2 }));
    await store.dispatch(flushState());

    expect(listWrittenKeys(services)).toEqual([['settings', 'version']]);
  });

  test('stores a replaced history in one transaction', async () => {
    const { store, services } = await setUpStore();
    const { scans, treatments } = createState({
      scans: [createScan()],
      treatments: [createTreatment()],
    });
    services.stateStorage.setMany.mockClear();

    store.dispatch(historyReplaced({ scans, treatments }));
    await store.dispatch(flushState());

    expect(listWrittenKeys(services)).toEqual([
      ['scans', 'treatments', 'version'],
    ]);
  });

  test('does not rewrite the history at launch', async () => {
    const { services } = await setUpStore({ scans: [createScan()] });

    const relaunched = await relaunchStore(services);

    expect(listWrittenKeys(relaunched.services)).toEqual([]);
  });
});

describe('a failed write', () => {
  async function setUpFailedWrite() {
    const { store, services } = await setUpStore();
    const { setMany } = services.stateStorage;
    const writeEntries = setMany.getMockImplementation();
    setMany.mockRejectedValue(new Error('Disk full'));
    store.dispatch(settingsChanged({ scanWeekday: 2 }));
    await expect(store.dispatch(flushState())).rejects.toThrow('Disk full');
    setMany.mockImplementation(writeEntries);
    return { store, services };
  }

  test('is reported', async () => {
    const { store } = await setUpFailedWrite();

    expect(selectHasWriteFailed(store.getState())).toBe(true);
  });

  test('is stored by a retry', async () => {
    const { store, services } = await setUpFailedWrite();

    await store.dispatch(flushState());

    const relaunched = await relaunchStore(services);
    expect(selectSettings(relaunched.store.getState()).scanWeekday).toBe(2);
  });
});

describe.each([
  ['truncated JSON', { scans: '{"ids":[' }, 'unreadable'],
  ['a slice that is not an object', { scans: 'null' }, 'unreadable'],
  ['no version', { version: null }, 'unreadable'],
  ['a newer version', { version: '2' }, 'newerVersion'],
])('stored state with %s', (_name, entries, expectedFailure) => {
  test(`is reported as ${expectedFailure}`, async () => {
    const store = await launchStore(createServicesWithEntries(entries));

    expect(selectReadFailure(store.getState())).toBe(expectedFailure);
  });

  test('is never overwritten', async () => {
    const services = createServicesWithEntries(entries);
    const store = await launchStore(services);

    store.dispatch(settingsChanged({ scanWeekday: 2 }));
    await expect(store.dispatch(flushState())).rejects.toThrow();

    expect(listWrittenKeys(services)).toEqual([]);
  });
});

test('a failed read does not overwrite the stored state', async () => {
  const services = createServicesWithEntries();
  services.stateStorage.getMany.mockRejectedValue(new Error('I/O error'));

  await launchStore(services);

  expect(services.stateStorage.entries).toEqual(STORED_ENTRIES);
});

test('a read that takes a minute does not overwrite the stored state', async () => {
  jest.useFakeTimers();
  const services = createServicesWithEntries();
  services.stateStorage.getMany.mockReturnValue(new Promise(() => {}));

  const { persistor } = createStore(services);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(persistor.getState().bootstrapped).toBe(false);
  expect(services.stateStorage.entries).toEqual(STORED_ENTRIES);
});
