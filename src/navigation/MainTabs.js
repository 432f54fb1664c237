import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Celebration } from '../components/timeline/Celebration';
import { TAB_SCREENS } from './screens';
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
        {TAB_SCREENS.map(([name, component]) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
      <Celebration />
    </>
  );
}
