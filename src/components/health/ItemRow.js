import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { exceedsAgeLimit } from '../../domain/vaccination';
import { useToday } from '../../hooks/useToday';
import { formatItemSubtitle } from '../../i18n/formatVisit';
import { localizeText } from '../../i18n/i18n';
import { joinWithComma } from '../../utils/text';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { AgeLimitNotice } from './AgeLimitNotice';
import { getItemAppearance } from './getItemAppearance';
import { ItemCheckbox } from './ItemCheckbox';

/** A check-up or a dose. The row opens the completion form, and its checkbox ticks it. */
export function ItemRow({ child, visit, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isDose = item.kind === 'vaccine';
  const title = isDose ? localizeText(item.label) : t('health.kinds.checkup');
  const subtitle = formatItemSubtitle(item, today);

  function openForm() {
    navigation.navigate(ROUTES.checkupForm, { childId: child.id, checkupId: item.id });
  }

  return (
    <View>
      <ListRow
        aria-label={joinWithComma([title, subtitle, item.note])}
        leading={<IconBadge {...getItemAppearance(item)} />}
        title={title}
        subtitle={subtitle}
        control={<ItemCheckbox child={child} visit={visit} item={item} />}
        onPress={openForm}
      >
        {item.note !== null && (
          <AppText variant="label" numberOfLines={3}>
            {item.note}
          </AppText>
        )}
      </ListRow>
      {exceedsAgeLimit(item, today) && (
        <View style={styles.notice}>
          <AgeLimitNotice dose={item} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
