import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useToday } from '../../hooks/useToday';
import { formatItemStatus } from '../../i18n/formatVisit';
import { localizeText } from '../../i18n/i18n';
import { joinWithComma } from '../../utils/text';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';
import { DateTile } from './DateTile';

/** Opens the visit screen. `detail` is a third line in the `accent` colour: a tag in a card header. */
export function VisitRow({ child, visit, accent, detail, isCardHeader = false }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const title = localizeText(visit.label);
  const status = formatItemStatus(visit, useToday());

  return (
    <ListRow
      aria-label={joinWithComma([title, status, detail])}
      leading={<DateTile date={visit.date} accent={visit.state === 'done' ? 'growth' : accent} />}
      title={title}
      titleVariant={isCardHeader && !isNarrow ? 'heading' : 'bodyStrong'}
      subtitle={status}
      trailing={
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textMuted" />
        </View>
      }
      onPress={() => navigation.navigate(ROUTES.visit, { childId: child.id, visitId: visit.id })}
    >
      {isCardHeader && Boolean(detail) && <Tag label={detail} accent={accent} style={styles.tag} />}
      {!isCardHeader && Boolean(detail) && (
        <AppText variant="captionStrong" color={accent}>
          {detail}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // The margins let "12-månederskontroll" fit on one line at 320 points.
  chevron: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  tag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
