import { isPlainObject } from '@reduxjs/toolkit';
import { PERSISTED_SLICE_NAMES } from '../rootReducer';
import { STATE_VERSION } from './migrations';

export const STORAGE_KEYS = ['version', ...PERSISTED_SLICE_NAMES];

/** Returns undefined on a fresh install. Throws when an entry is corrupt. */
export function parseEntries(entries) {
  const sliceNames = PERSISTED_SLICE_NAMES.filter(
    name => entries[name] !== null,
  );
  if (entries.version === null && sliceNames.length === 0) {
    return undefined;
  }
  const version = JSON.parse(entries.version);
  if (!Number.isInteger(version)) {
    throw new Error(`Stored version ${entries.version} is not an integer`);
  }
  const slices = sliceNames.map(name => [
    name,
    parseSlice(name, entries[name]),
  ]);
  return { ...Object.fromEntries(slices), _persist: { version } };
}

function parseSlice(name, json) {
  const slice = JSON.parse(json);
  if (!isPlainObject(slice)) {
    throw new Error(`Stored slice "${name}" is not an object`);
  }
  return slice;
}

export function serializeEntries(state, sliceNames) {
  const slices = sliceNames.map(name => [name, JSON.stringify(state[name])]);
  return { ...Object.fromEntries(slices), version: String(STATE_VERSION) };
}
