import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useReminderSchedule } from '../hooks/useReminderSchedule';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import ProgressScreen from '../screens/history/ProgressScreen';
import HomeScreen from '../screens/home/HomeScreen';
import RoutineScreen from '../screens/routine/RoutineScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const TABS_BY_REMINDER_KIND = { scan: 'Home', routine: 'Routine' };

const renderTabBar = props => <TabBar {...props} />;

// A component of its own, so that a check-in does not re-render the navigator.
function ReminderScheduler() {
  useReminderSchedule();
  return null;
}

/** The four tabs. Reminders live here because they apply only after onboarding and before an erase. */
export default function TabNavigator({ navigation }) {
  const { reminders } = useServices();

  useEffect(
    () =>
      reminders.subscribeToPresses(kind =>
        navigation.popTo('Tabs', { screen: TABS_BY_REMINDER_KIND[kind] }),
      ),
    [navigation, reminders],
  );

  return (
    <>
      <ReminderScheduler />
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="Routine" component={RoutineScreen} />
      </Tab.Navigator>
    </>
  );
}
