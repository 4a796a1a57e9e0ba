import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { ServicesContext } from '../../context/ServicesContext';
import { darkTheme, lightTheme } from '../../theme';

/** Everything that a screen needs before the stored state has been read. */
export default function AppProviders({ services, children }) {
  const isDark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <PaperProvider theme={isDark ? darkTheme : lightTheme}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          {children}
        </PaperProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
