import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Celebration } from '../components/timeline/Celebration';
import { ROUTES } from '../constants/routes';
import { SCREEN_LOADERS } from './screenLoaders';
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
        <Tab.Screen name={ROUTES.timeline} getComponent={SCREEN_LOADERS.timeline} />
        <Tab.Screen name={ROUTES.log} getComponent={SCREEN_LOADERS.log} />
        <Tab.Screen name={ROUTES.diary} getComponent={SCREEN_LOADERS.diary} />
        <Tab.Screen name={ROUTES.health} getComponent={SCREEN_LOADERS.health} />
        <Tab.Screen name={ROUTES.settings} getComponent={SCREEN_LOADERS.settings} />
      </Tab.Navigator>
      <Celebration />
    </>
  );
}
