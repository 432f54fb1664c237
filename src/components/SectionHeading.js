import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

/** A heading on the gradient, between cards, with an optional `detail` on the right. */
export function SectionHeading({ title, detail, variant = 'bodyStrong' }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant={variant}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="label" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
});
