import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { darkTheme } from '../theme';

/** Keeps a photo screen and the status bar dark whatever the system setting. */
export default function DarkLayout({ children }) {
  const isFocused = useIsFocused();

  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeProvider>
  );
}
