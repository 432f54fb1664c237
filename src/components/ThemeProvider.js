import { useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { COLORS } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { ThemeContext } from '../context/ThemeContext';
import { SystemBars } from './SystemBars';

function createPaperTheme({ colors, colorScheme, isMotionReduced }) {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.primaryTint,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      backdrop: colors.scrim,
    },
  };
}

/** `themeSetting` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ themeSetting, isMotionReduced, children }) {
  const { setColorScheme } = useServices();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;

  // Native pickers and the keyboard follow this override.
  useLayoutEffect(() => {
    setColorScheme(themeSetting);
  }, [setColorScheme, themeSetting]);

  const theme = useMemo(
    () => ({ colors: COLORS[colorScheme], colorScheme, isMotionReduced }),
    [colorScheme, isMotionReduced],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <SystemBars />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
