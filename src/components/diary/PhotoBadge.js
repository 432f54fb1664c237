import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';

/** A short label in the corner of a photo. */
export function PhotoBadge({ label }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.snackbar }]}>
      <AppText variant="captionStrong" color="onSnackbar" isFixedSize>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
