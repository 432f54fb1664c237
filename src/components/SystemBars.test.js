import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { renderApp } from '../../test/renderApp';

it.each([
  ['dark', 'light'],
  ['light', 'dark'],
])('in the %s theme, gives the navigation bar %s buttons', async (theme, expectedStyle) => {
  await renderApp({ settings: { theme } });

  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe(expectedStyle);
});
