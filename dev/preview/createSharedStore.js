/**
 * An observable object in `localStorage`, so that it survives a reload and is
 * shared between the control panel and the app's frame.
 */
export function createSharedStore(key, defaultState) {
  const listeners = new Set();
  const readState = () => ({
    ...defaultState,
    ...JSON.parse(localStorage.getItem(key)),
  });
  let state = readState();

  function refreshState() {
    const previousState = state;
    state = readState();
    listeners.forEach(listener => listener(state, previousState));
  }

  window.addEventListener('storage', event => {
    // The key is null after `localStorage.clear()`.
    if (event.key === key || event.key === null) {
      refreshState();
    }
  });

  return {
    getState: () => state,
    setState(changes) {
      localStorage.setItem(key, JSON.stringify({ ...readState(), ...changes }));
      refreshState();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
