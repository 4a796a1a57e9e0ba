import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Reports `appState` to every `AppState` listener that is still subscribed. */
export function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  return act(async () => listeners.forEach(listener => listener(appState)));
}
