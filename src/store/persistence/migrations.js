import { createMigrate } from 'redux-persist';

export const STATE_VERSION = 1;

// `migrations[n]` converts the whole state from version n - 1 to version n.
const migrations = {};

export class NewerStateError extends Error {}

export async function migrateState(state) {
  // `createMigrate` would pass a newer state through, to be saved as this version.
  if (state && state._persist.version > STATE_VERSION) {
    throw new NewerStateError(
      `Stored version ${state._persist.version} is newer than ${STATE_VERSION}`,
    );
  }
  return createMigrate(migrations)(state, STATE_VERSION);
}
