/** @returns {import('../../src/services/types').Network} */
export function createNetwork({ controls }) {
  return {
    subscribe(listener) {
      listener(!controls.getState().isOffline);
      return controls.subscribe((state, previousState) => {
        if (state.isOffline !== previousState.isOffline) {
          listener(!state.isOffline);
        }
      });
    },
  };
}
