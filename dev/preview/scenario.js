/**
 * Everything that the simulated phone holds when the app next starts. The
 * empty scenario is a fresh install.
 *
 * @typedef {object} Scenario
 * @property {object} [state] The store's state.
 * @property {string} [deviceId]
 * @property {Record<string, string>} [fileUrls] The source of each stored file, by path.
 * @property {object} [controls] Changes to `DEFAULT_CONTROLS`.
 */

/** The `sessionStorage` key of a scenario, as JSON, that is yet to be applied. */
export const PENDING_SCENARIO_KEY = 'preview:pendingScenario';

export function createJsonUrl(value) {
  return `data:application/json,${JSON.stringify(value)}`;
}
