import { useTheme } from '../context/ThemeContext';

/** Returns the background and shadow of anything that sits on the gradient. */
export function useSurfaceStyle() {
  const { colors } = useTheme();

  return { backgroundColor: colors.surface, boxShadow: `0px 2px 10px ${colors.shadow}` };
}
