import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../context/ThemeContext';

/** A decorative icon. `color` is a key of the theme's colours. */
export function Icon({ name, color = 'text', size = 22 }) {
  const { colors } = useTheme();

  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
