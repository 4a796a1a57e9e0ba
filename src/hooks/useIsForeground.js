import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while the app is in the background or covered by a call or a system prompt. */
export function useIsForeground() {
  const [isForeground, setIsForeground] = useState(
    AppState.currentState !== 'background',
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsForeground(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isForeground;
}
