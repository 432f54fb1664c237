import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Celebration } from '../components/timeline/Celebration';
import { ROUTES } from '../constants/routes';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { HealthScreen } from '../screens/health/HealthScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import { TabBar } from './TabBar';
import { useReminderTaps } from './useReminderTaps';

const Tab = createBottomTabNavigator();

export function MainTabs({ navigation }) {
  useReminderTaps(navigation);

  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name={ROUTES.timeline} component={TimelineScreen} />
        <Tab.Screen name={ROUTES.log} component={LogScreen} />
        <Tab.Screen name={ROUTES.diary} component={DiaryScreen} />
        <Tab.Screen name={ROUTES.health} component={HealthScreen} />
        <Tab.Screen name={ROUTES.settings} component={SettingsScreen} />
      </Tab.Navigator>
      <Celebration />
    </>
  );
}
