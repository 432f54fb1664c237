import { IconSet } from '../constants/IconSet';
import { useTheme } from '../context/ThemeContext';

/** A decorative icon. `name` is an icon of IconSet, and `color` is a key of the theme's colours. */
export function Icon({ name, color = 'text', size = 22 }) {
  const { colors } = useTheme();

  return <IconSet aria-hidden name={name} color={colors[color]} size={size} />;
}
