import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatItemStatus } from '../../i18n/formatVisit';
import { localizeText } from '../../i18n/i18n';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';
import { DateTile } from './DateTile';

/** Opens the visit screen. `detail` is a third line in the `accent` colour: a tag in a card header. */
export function VisitRow({ child, visit, accent, detail, isCardHeader = false }) {
  const navigation = useNavigation();
  const title = localizeText(visit.label);
  const status = formatItemStatus(visit, useToday());

  return (
    <ListRow
      aria-label={[title, status, detail].filter(Boolean).join(', ')}
      leading={<DateTile date={visit.date} accent={visit.state === 'done' ? 'growth' : accent} />}
      title={title}
      titleVariant={isCardHeader ? 'heading' : 'bodyStrong'}
      subtitle={status}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate(ROUTES.visit, { childId: child.id, visitId: visit.id })}
    >
      {isCardHeader && <Tag label={detail} accent={accent} style={styles.tag} />}
      {!isCardHeader && Boolean(detail) && (
        <AppText variant="captionStrong" color={accent}>
          {detail}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
