import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { useTheme } from '../context/ThemeContext';

/** Matches the system bars to the theme. React Native styles Android's navigation bar only at launch. */
export function SystemBars() {
  const iconStyle = useTheme().colorScheme === 'dark' ? 'light' : 'dark';

  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
