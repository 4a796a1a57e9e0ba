import { useEffect, useState, useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { createStore } from '../../store/createStore';
import { selectReadFailure } from '../../store/slices/sessionSlice';
import ReadFailure from './ReadFailure';
import Splash from './Splash';

// Android can mount the app again in a running process. With a second store, an
// upload that the first one finishes later would overwrite newer state.
const storesByServices = new WeakMap();

function createAndCacheStore(services) {
  const stores = createStore(services);
  storesByServices.set(services, stores);
  return stores;
}

/** Creates the store, and renders `children` once the stored state has been read. */
export default function StoreGate({ children }) {
  const services = useServices();
  const [{ store, persistor }, setStores] = useState(
    () => storesByServices.get(services) ?? createAndCacheStore(services),
  );
  const { bootstrapped: hasReadFinished } = useSyncExternalStore(
    persistor.subscribe,
    persistor.getState,
  );

  useEffect(() => {
    if (hasReadFinished) {
      services.splashScreen.hide();
    }
  }, [hasReadFinished, services]);

  if (!hasReadFinished) {
    return <Splash />;
  }
  const readFailure = selectReadFailure(store.getState());
  if (readFailure) {
    return (
      <ReadFailure
        variant={readFailure}
        onRetry={() => setStores(createAndCacheStore(services))}
      />
    );
  }
  return <Provider store={store}>{children}</Provider>;
}
