import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { Background } from '../components/Background';
import { useTheme } from '../context/ThemeContext';
import { FailureScreen } from '../screens/startup/FailureScreen';
import { useGetChildrenQuery } from '../store/childEndpoints';
import { RootStack } from './RootStack';

export function AppNavigator() {
  const { colors, colorScheme } = useTheme();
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

  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <RootStack hasChildren={children.length > 0} />
    </NavigationContainer>
  );
}
