import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';

/** A card that shows `children` under `icon` and `title`. */
export function SectionCard({ title, icon, accent, children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <View style={styles.header}>
        <IconBadge icon={icon} accent={accent} size={34} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
