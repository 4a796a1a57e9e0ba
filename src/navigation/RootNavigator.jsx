import { NavigationContainer } from '@react-navigation/native';
import { Portal } from 'react-native-paper';
import Toast from '../components/common/Toast';
import SaveFailureBanner from '../components/launch/SaveFailureBanner';
import { createNavigationTheme, useTheme } from '../theme';
import RootStack from './RootStack';

/** The navigation container and the notices that appear above every screen. */
export default function RootNavigator(containerProps) {
  const theme = useTheme();

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      {...containerProps}
    >
      {/* Sheets render in this host, where they can use the store and navigation. */}
      <Portal.Host>
        <RootStack />
      </Portal.Host>
      <Toast />
      <SaveFailureBanner />
    </NavigationContainer>
  );
}
