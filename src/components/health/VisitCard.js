import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { Card } from '../Card';
import { ItemRow } from './ItemRow';

/** A checklist of `items` between an optional `header` row and optional buttons (`children`). */
export function VisitCard({ child, visit, items = visit.items, header, borderAccent, children }) {
  return (
    <Card borderAccent={borderAccent} style={styles.card}>
      {header}
      {items.map((item, index) => (
        <View key={item.id}>
          {(Boolean(header) || index > 0) && <Divider bold />}
          <ItemRow child={child} visit={visit} item={item} />
        </View>
      ))}
      {children && <View style={styles.buttons}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  buttons: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
