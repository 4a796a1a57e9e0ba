import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createApiClient } from '../api/client';
import { createDeviceIdentity } from '../api/deviceIdentity';
import { createSerialQueue } from '../utils/createSerialQueue';
import { createPersistence } from './persistence/createPersistence';
import { rootReducer } from './rootReducer';
import { writeFinished } from './slices/sessionSlice';
import { refreshToday } from './thunks/lifecycle';

/**
 * Thunks receive `services` with these additions:
 * - `apiClient` and `deviceIdentity`;
 * - `serverQueue`, which orders server jobs, so that a deletion or an erase
 *   never runs before an earlier upload has finished;
 * - `billingQueue`, which keeps an earlier response from replacing a purchase;
 * - `writeState`, which the `flushState` thunk calls.
 *
 * @param {import('../services/types').Services} services
 */
export function createStore(services, preloadedState) {
  const deviceIdentity = createDeviceIdentity(services.secureStorage);
  const { persistConfig, writeChanges } = createPersistence(
    services.stateStorage,
    result => store.dispatch(writeFinished(result)),
  );
  const extraArgument = {
    ...services,
    apiClient: createApiClient(services, deviceIdentity),
    deviceIdentity,
    serverQueue: createSerialQueue(),
    billingQueue: createSerialQueue(),
    // `flush` resolves after a failed write; `writeChanges` then rejects.
    writeState: () => persistor.flush().then(writeChanges),
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(refreshToday());
  const persistor = persistStore(store);

  return { store, persistor };
}
