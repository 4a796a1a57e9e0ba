const getItemKey = key => `preview:state:${key}`;

/**
 * Keeps one item per entry, as a phone does, so a small write does not rewrite the scans.
 *
 * @returns {import('../../src/services/types').StateStorage}
 */
export function createStateStorage({ storage }) {
  return {
    async getMany(keys) {
      return Object.fromEntries(
        keys.map(key => [key, storage.getItem(getItemKey(key))]),
      );
    },
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) {
        storage.setItem(getItemKey(key), value);
      }
    },
  };
}
