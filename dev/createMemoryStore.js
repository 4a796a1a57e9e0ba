/** An observable object with the interface of the preview's `controls`, held in memory. */
export function createMemoryStore(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    setState(changes) {
      const previousState = state;
      state = { ...state, ...changes };
      listeners.forEach(listener => listener(state, previousState));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
