import { useSyncExternalStore } from 'react';

export function useSharedStore(store) {
  return useSyncExternalStore(store.subscribe, store.getState);
}
