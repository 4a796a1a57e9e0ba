/** @returns {import('../../src/services/types').Clock} */
export function createClock({ controls }) {
  return {
    getNow: () => new Date(Date.now() + controls.getState().clockOffsetMs),
  };
}
