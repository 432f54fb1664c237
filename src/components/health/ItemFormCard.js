import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { localizeText } from '../../i18n/i18n';
import { ChildAvatar } from '../children/ChildAvatar';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

/** The fields of a form, under a row that names the item and the child. */
export function ItemFormCard({ child, item, children }) {
  return (
    <ListCard>
      <ListRow
        leading={<ChildAvatar child={child} />}
        title={localizeText(item.label)}
        subtitle={child.name}
      />
      <View style={styles.fields}>{children}</View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingVertical: SPACING.md },
});
