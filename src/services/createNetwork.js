import NetInfo from '@react-native-community/netinfo';

/** @returns {import('./types').Network} */
export function createNetwork() {
  // The reachability check polls a Google host. `configure` drops earlier subscriptions.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // Null means unknown, and only a request can determine the status.
        const isOnline = isConnected !== false;
        // NetInfo also reports changes of detail, such as signal strength.
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
