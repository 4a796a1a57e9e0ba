const STATE_KEY = 'preview:state';

/**
 * Keeps every entry in one item, which makes `setMany` atomic.
 *
 * @returns {import('../../src/services/types').StateStorage}
 */
export function createStateStorage({ storage }) {
  const readEntries = () => JSON.parse(storage.getItem(STATE_KEY) ?? '{}');

  return {
    async getMany(keys) {
      const entries = readEntries();
      return Object.fromEntries(keys.map(key => [key, entries[key] ?? null]));
    },
    async setMany(entries) {
      storage.setItem(
        STATE_KEY,
        JSON.stringify({ ...readEntries(), ...entries }),
      );
    },
  };
}
