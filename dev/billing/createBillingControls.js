/**
 * The switches of the fake billing, held in memory.
 *
 * @param {object} [initialState]
 * @param {'free' | 'trial' | 'paid' | 'expired'} [initialState.entitlement]
 * @param {'success' | 'cancel' | 'pending' | 'failure' | 'unreachable'} [initialState.billingOutcome]
 * @param {boolean} [initialState.hasTrial] Whether a new subscriber gets the trial.
 */
export function createBillingControls(initialState) {
  const listeners = new Set();
  let state = {
    entitlement: 'free',
    billingOutcome: 'success',
    hasTrial: true,
    ...initialState,
  };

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
