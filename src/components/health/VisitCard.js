import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { ListCard } from '../ListCard';
import { ItemRow } from './ItemRow';

/** The checklist of `visit`, between an optional `header` row and optional buttons (`children`). */
export function VisitCard({ child, visit, header, borderAccent, children }) {
  const hasButtons = Children.toArray(children).length > 0;

  return (
    <ListCard borderAccent={borderAccent}>
      {header}
      {visit.items.map((item) => (
        <ItemRow key={item.id} child={child} visit={visit} item={item} />
      ))}
      {hasButtons && <View style={styles.buttons}>{children}</View>}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
