import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';

/** Below 100, so that pixel rounding cannot wrap the last column. */
const TOTAL_WIDTH_PERCENT = 99;

/**
 * Lays out ChoiceButtons in equal columns, or by the width of their labels on a narrow screen.
 * With large text, the row wraps instead of breaking a word.
 */
export function ChoiceRow({ children, ...viewProps }) {
  const columnWidthPercent = Math.floor(TOTAL_WIDTH_PERCENT / Children.count(children));
  const minWidth = useIsNarrowScreen() ? 0 : `${columnWidthPercent}%`;

  return (
    <View style={styles.row} {...viewProps}>
      {Children.map(children, (button) => (
        <View style={[styles.cell, { minWidth }]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, padding: SPACING.xs },
});
