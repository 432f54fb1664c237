import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

/** The overview above a log. `figures` is `[{ label, value, accessibleValue? }]`. */
export function FigureRow({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, accessibleValue = value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${accessibleValue}`}
          style={styles.figure}
        >
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1 },
});
