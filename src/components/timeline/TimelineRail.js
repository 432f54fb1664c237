import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** The line and the marker to the left of a milestone row. */
export function TimelineRail({ state, isFirst, isLast }) {
  const { colors } = useTheme();
  const lineStyle = { backgroundColor: colors.outline };
  const markerStyles = {
    past: [styles.dot, { backgroundColor: colors.outline }],
    current: [styles.ring, { backgroundColor: colors.surface, borderColor: colors.primary }],
    upcoming: [
      styles.dot,
      styles.hollow,
      { backgroundColor: colors.surface, borderColor: colors.outline },
    ],
  };

  return (
    <View style={styles.rail}>
      <View style={[styles.line, !isFirst && lineStyle]} />
      <View style={markerStyles[state]}>
        {state === 'current' && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
      </View>
      <View style={[styles.line, !isLast && lineStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 28, alignItems: 'center', gap: SPACING.xs },
  line: { flex: 1, width: 2, opacity: 0.35 },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill },
  hollow: { borderWidth: 2 },
  ring: { padding: 5, borderWidth: 2, borderRadius: RADIUS.pill },
});
