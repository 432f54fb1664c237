import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes';
import { useToday } from '../../hooks/useToday';
import { formatItemStatus } from '../../i18n/formatVisit';
import { localizeText } from '../../i18n/i18n';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { DateTile } from './DateTile';

/** Opens the visit screen. `detail` is an optional third line in the `accent` colour. */
export function VisitRow({ child, visit, accent, detail }) {
  const navigation = useNavigation();
  const title = localizeText(visit.label);
  const status = formatItemStatus(visit, useToday());

  return (
    <ListRow
      aria-label={[title, status, detail].filter(Boolean).join(', ')}
      leading={<DateTile date={visit.date} accent={visit.state === 'done' ? 'growth' : accent} />}
      title={title}
      subtitle={status}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate(ROUTES.visit, { childId: child.id, visitId: visit.id })}
    >
      {Boolean(detail) && (
        <AppText variant="captionStrong" color={accent}>
          {detail}
        </AppText>
      )}
    </ListRow>
  );
}
