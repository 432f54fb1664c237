import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** A tinted area that fills its parent instead of a photo and centres its children. */
export function PhotoPlaceholder({ accent = 'primary', ...viewProps }) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${accent}Tint`];

  return (
    <View style={[StyleSheet.absoluteFill, styles.area, { backgroundColor }]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.md },
});
