import { useTranslation } from 'react-i18next';

import { canMarkVisitDone } from '../../domain/checkupChanges';
import { listBookableDoses } from '../../domain/vaccination';
import { isOpen } from '../../domain/visits';
import { useToday } from '../../hooks/useToday';
import { formatCountdown } from '../../i18n/formatVisit';
import { joinWithDot } from '../../utils/text';
import { AppointmentButton } from './AppointmentButton';
import { DoseAppointmentButton } from './DoseAppointmentButton';
import { VisitCard } from './VisitCard';
import { VisitDoneButton } from './VisitDoneButton';
import { VisitRow } from './VisitRow';

export function NextVisitCard({ child, visit }) {
  const { t } = useTranslation();
  const today = useToday();
  const bookableDoses = listBookableDoses(visit, today);
  const detail = joinWithDot([t('health.next'), formatCountdown(visit.date, today)]);

  return (
    <VisitCard
      child={child}
      visit={visit}
      borderAccent="primary"
      header={
        <VisitRow isCardHeader child={child} visit={visit} accent="primary" detail={detail} />
      }
    >
      {visit.date === today && canMarkVisitDone(child, visit, today) && (
        <VisitDoneButton child={child} visit={visit} />
      )}
      {isOpen(visit) && <AppointmentButton child={child} item={visit} />}
      {bookableDoses.length > 0 && <DoseAppointmentButton child={child} doses={bookableDoses} />}
    </VisitCard>
  );
}
