import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

export function Tag({ label, accent = 'primary', style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tag, { backgroundColor: colors[`${accent}Tint`] }, style]}>
      <AppText variant="captionStrong" color={accent}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
});
