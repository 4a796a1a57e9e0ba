import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/** Keeps the screen on until every `acquire` has had its `release`. */
export function createWakeLock() {
  let referenceCount = 0;

  return {
    acquire() {
      referenceCount += 1;
      activateKeepAwake();
    },
    release() {
      referenceCount -= 1;
      if (referenceCount === 0) {
        deactivateKeepAwake();
      }
    },
  };
}
