import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** Returns `{ colors, colorScheme, isMotionReduced }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
