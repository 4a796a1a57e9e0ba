import {
  createStackNavigator,
  TransitionPresets,
} from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import BackupScreen from '../screens/backup/BackupScreen';
import RestoreScreen from '../screens/backup/RestoreScreen';
import CompareScreen from '../screens/history/CompareScreen';
import TimelineScreen from '../screens/history/TimelineScreen';
import ImportPhotosScreen from '../screens/import/ImportPhotosScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import ReportScreen from '../screens/report/ReportScreen';
import TreatmentFormScreen from '../screens/routine/TreatmentFormScreen';
import AnalysingScreen from '../screens/scan/AnalysingScreen';
import CaptureScreen from '../screens/scan/CaptureScreen';
import PhotoViewerScreen from '../screens/scan/PhotoViewerScreen';
import ResultScreen from '../screens/scan/ResultScreen';
import EraseProgressScreen from '../screens/settings/EraseProgressScreen';
import EraseScreen from '../screens/settings/EraseScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TextPageScreen from '../screens/settings/TextPageScreen';
import PaywallScreen from '../screens/subscription/PaywallScreen';
import { selectAccess } from '../store/selectors/access';
import {
  selectIsErasing,
  selectIsOnboarded,
} from '../store/slices/deviceSlice';
import DarkLayout from './DarkLayout';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();
const MODAL_OPTIONS = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureEnabled: false,
};

const renderDarkLayout = ({ children }) => <DarkLayout>{children}</DarkLayout>;

/** Registers only the routes that the state allows; a route that is removed closes. */
export default function RootStack() {
  const isOnboarded = useSelector(selectIsOnboarded);
  const isErasing = useSelector(selectIsErasing);
  const hasPlus = useSelector(state => selectAccess(state).hasPlus);
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    animation: useReducedMotion() ? 'none' : undefined,
  };

  if (isErasing) {
    return (
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="EraseProgress" component={EraseProgressScreen} />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {isOnboarded ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Capture"
            component={CaptureScreen}
            layout={renderDarkLayout}
            options={MODAL_OPTIONS}
          />
          <Stack.Screen name="Analysing" component={AnalysingScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            layout={renderDarkLayout}
            options={MODAL_OPTIONS}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={MODAL_OPTIONS}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Erase" component={EraseScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {isOnboarded && hasPlus && (
        <Stack.Group>
          <Stack.Screen
            name="Timeline"
            component={TimelineScreen}
            layout={renderDarkLayout}
          />
          <Stack.Screen
            name="Compare"
            component={CompareScreen}
            layout={renderDarkLayout}
          />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="ImportPhotos" component={ImportPhotosScreen} />
        </Stack.Group>
      )}
      {/* The key closes these routes when onboarding ends. */}
      <Stack.Group navigationKey={isOnboarded ? 'onboarded' : 'onboarding'}>
        <Stack.Screen
          name="TreatmentForm"
          component={TreatmentFormScreen}
          options={MODAL_OPTIONS}
        />
        <Stack.Screen name="TextPage" component={TextPageScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
