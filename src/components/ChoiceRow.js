import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';

/**
 * Lays out ChoiceButtons in equal columns, or by the width of their labels on a narrow screen.
 * With large text, the row wraps instead of breaking a word.
 */
export function ChoiceRow({ children, ...viewProps }) {
  const minWidth = useIsNarrowScreen() ? 0 : `${Math.floor(99 / Children.count(children))}%`;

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
