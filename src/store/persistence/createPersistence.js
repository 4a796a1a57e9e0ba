import { createSerialQueue } from '../../utils/createSerialQueue';
import { logError } from '../../utils/logError';
import { PERSISTED_SLICE_NAMES } from '../rootReducer';
import { migrateState, STATE_VERSION } from './migrations';
import { parseEntries, serializeEntries, STORAGE_KEYS } from './storedEntries';

/**
 * Configures redux-persist to keep each slice under its own key. The slices
 * that changed are written in one transaction, so a check-in does not rewrite
 * the scans, and a restore is stored completely or not at all.
 *
 * @param {import('../../services/types').StateStorage} stateStorage
 * @param {(result: {hasFailed: boolean}) => void} onWriteFinished
 */
export function createPersistence(stateStorage, onWriteFinished) {
  const writeQueue = createSerialQueue();
  // Null until a read succeeds. After a failed read redux-persist saves the
  // initial state, which would replace the user's history.
  let storedState = null;
  let latestState = null;

  async function readState() {
    const state = parseEntries(await stateStorage.getMany(STORAGE_KEYS));
    const migratedState = await migrateState(state);
    // After a migration every slice counts as changed.
    storedState = state?._persist.version === STATE_VERSION ? state : {};
    latestState = storedState;
    return migratedState;
  }

  async function writeChangedSlices() {
    if (!storedState) {
      throw new Error('Cannot write state before the stored state is read');
    }
    const state = latestState;
    const changedNames = PERSISTED_SLICE_NAMES.filter(
      name => state[name] !== storedState[name],
    );
    if (changedNames.length > 0) {
      await stateStorage.setMany(serializeEntries(state, changedNames));
      storedState = state;
    }
  }

  /** Includes the changes of earlier failed writes. Rejects on failure. */
  async function writeChanges() {
    try {
      await writeQueue.runJob(writeChangedSlices);
    } catch (error) {
      onWriteFinished({ hasFailed: true });
      throw error;
    }
    onWriteFinished({ hasFailed: false });
  }

  async function saveState(_key, state) {
    if (!storedState) {
      return;
    }
    // redux-persist keeps mutating the object that it passes.
    latestState = { ...state };
    await writeChanges().catch(error =>
      logError('Failed to write state', error),
    );
  }

  const persistConfig = {
    key: 'root',
    version: STATE_VERSION,
    whitelist: PERSISTED_SLICE_NAMES,
    getStoredState: readState,
    storage: { setItem: saveState },
    serialize: false,
    // The default treats a read slower than 5 seconds as a fresh install.
    timeout: 0,
  };

  return { persistConfig, writeChanges };
}
