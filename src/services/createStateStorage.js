import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { range } from 'd3-array';

const DATABASE_NAME = 'whorl';

// Android writes a row of any size but cannot read one above 2 MB. With a fixed
// count, each write replaces every chunk of the previous value.
const CHUNK_COUNT = 8;
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

const listChunkKeys = key => range(CHUNK_COUNT).map(index => `${key}/${index}`);

function getChunkOffset(value, chunkIndex) {
  const offset = Math.ceil((value.length * chunkIndex) / CHUNK_COUNT);
  // Half of a surrogate pair does not survive UTF-8 encoding.
  return LOW_SURROGATE.test(value.charAt(offset)) ? offset + 1 : offset;
}

function splitEntry([key, value]) {
  return listChunkKeys(key).map((chunkKey, index) => [
    chunkKey,
    value.slice(getChunkOffset(value, index), getChunkOffset(value, index + 1)),
  ]);
}

function joinChunks(key, chunksByKey) {
  const chunks = listChunkKeys(key).map(chunkKey => chunksByKey[chunkKey]);
  return typeof chunks[0] === 'string' ? chunks.join('') : null;
}

/** @returns {import('./types').StateStorage} */
export function createStateStorage() {
  const storage = createAsyncStorage(DATABASE_NAME);

  return {
    async getMany(keys) {
      const chunksByKey = await storage.getMany(keys.flatMap(listChunkKeys));
      return Object.fromEntries(
        keys.map(key => [key, joinChunks(key, chunksByKey)]),
      );
    },
    setMany(entries) {
      const chunkEntries = Object.entries(entries).flatMap(splitEntry);
      return storage.setMany(Object.fromEntries(chunkEntries));
    },
  };
}
