import { NativeEventEmitter } from 'react-native';

/** The ID of Whorl Plus in App Store Connect, Play Console and `ios/Whorl.storekit`. */
export const PRODUCT_ID = 'app.whorl.tracker.plus.monthly';

export const FREE_ENTITLEMENT = { pro: false, inTrial: false, expiresAt: null };

export function subscribeToPurchaseChanges(nativeModule, listener) {
  const subscription = new NativeEventEmitter(nativeModule).addListener(
    'purchasesChanged',
    () => listener(),
  );
  return () => subscription.remove();
}
