import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { buildVisits } from '../../domain/visits';
import { findUpcomingAttendance } from '../../domain/visitSections';
import { useToday } from '../../hooks/useToday';
import { formatPlannedDate } from '../../i18n/formatVisit';
import { localizeText } from '../../i18n/i18n';
import { useGetCheckupRecordsQuery } from '../../store/checkupEndpoints';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

/** One row for a visit within 7 days. After a failed read it is absent; the Health tab has the retry. */
export function UpcomingVisitRow({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { currentData: records } = useGetCheckupRecordsQuery(child.id);
  const attendance = records && findUpcomingAttendance(buildVisits(child, records), today);

  if (!attendance) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        accessibilityHint={t('health.openHint')}
        leading={<IconBadge icon="stethoscope" />}
        title={localizeText(attendance.label)}
        subtitle={formatPlannedDate(attendance, today)}
        trailingIcon="chevron-right"
        onPress={() =>
          navigation.navigate(ROUTES.visit, { childId: child.id, visitId: attendance.visitId })
        }
      />
    </ListCard>
  );
}
