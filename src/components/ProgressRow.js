import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

const BAR_HEIGHT = 6;

/** A bar with its `label` beside it. `progress` is from 0 to 1. */
export function ProgressRow({ progress, label }) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);

  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.primaryTint }]}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, minWidth: '40%', overflow: 'hidden', borderRadius: RADIUS.pill },
  fill: { height: BAR_HEIGHT },
});
