import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

export function BulletList({ items, accent }) {
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <AppText aria-hidden variant="bodyStrong" color={accent}>
            •
          </AppText>
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
