import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { Touchable } from '../Touchable';

/** Lays out PhotoTile children in `columnCount` columns. */
export function PhotoGrid({ columnCount, children }) {
  // Rounded down, because a total above 100% would wrap the last column.
  const width = `${Math.floor(10_000 / columnCount) / 100}%`;

  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </View>
  );
}

/** A pressable photo with rounded corners, square by default. */
export function PhotoTile({ style, ...touchableProps }) {
  return <Touchable style={[styles.tile, style]} {...touchableProps} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.field },
});
