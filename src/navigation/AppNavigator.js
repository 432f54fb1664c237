import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { Background } from '../components/Background';
import { ROUTES } from '../constants/routes';
import { useTheme } from '../context/ThemeContext';
import { FirstRunScreen } from '../screens/children/FirstRunScreen';
import { FailureScreen } from '../screens/startup/FailureScreen';
import { useGetChildrenQuery } from '../store/childEndpoints';
import { MainTabs } from './MainTabs';
import { STACK_SCREENS } from './screens';

const Stack = createStackNavigator();

/**
 * A tapped reminder opens above a form and can lead back to the same entry. With an id, the open
 * form comes to the front; a second form would later be overwritten by the first.
 */
const SCREEN_ID_GETTERS = { [ROUTES.diaryForm]: ({ params }) => params.entryId };

export function AppNavigator() {
  const { colors, colorScheme, isMotionReduced } = useTheme();
  const { currentData: children, isError, refetch } = useGetChildrenQuery();

  // A deletion empties the cache. Unmounting the container then resets navigation, so no screen
  // outlives the child that it shows.
  if (!children) {
    return isError ? <FailureScreen reason="startup" onRetry={refetch} /> : <Background />;
  }

  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.gradientMiddle },
  };
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <Stack.Navigator screenOptions={screenOptions}>
        {children.length === 0 ? (
          <Stack.Screen name={ROUTES.firstRun} component={FirstRunScreen} />
        ) : (
          <>
            <Stack.Screen name={ROUTES.tabs} component={MainTabs} />
            {STACK_SCREENS.map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                getId={SCREEN_ID_GETTERS[name]}
              />
            ))}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
