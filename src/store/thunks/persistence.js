/** Resolves once the current state is stored. Rejects when the write fails. */
export const flushState =
  () =>
  (_dispatch, _getState, { writeState }) =>
    writeState();
