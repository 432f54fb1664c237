import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export function TintedCircle({ accent, size, children }) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${accent}Tint`];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
