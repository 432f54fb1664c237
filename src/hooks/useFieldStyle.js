import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** Returns the outlined box that text inputs and picker buttons share. */
export function useFieldStyle({ hasError, isFocused }) {
  const { colors } = useTheme();

  return [
    styles.box,
    { borderColor: colors.outline },
    isFocused && { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
    hasError && { borderColor: colors.error, outlineColor: colors.error },
  ];
}

const styles = StyleSheet.create({
  box: {
    minHeight: 50,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
