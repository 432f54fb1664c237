import { useTranslation } from 'react-i18next';

import { DoseAppointmentButton } from '../../components/health/DoseAppointmentButton';
import { IllnessNotice } from '../../components/health/IllnessNotice';
import { ProgrammeNotes } from '../../components/health/ProgrammeNotes';
import { VaccinationNotes, VaccineGuidance } from '../../components/health/VaccineGuidance';
import { VisitCard } from '../../components/health/VisitCard';
import { VisitDoneButton } from '../../components/health/VisitDoneButton';
import { VisitIntro } from '../../components/health/VisitIntro';
import { VisitItemLoader } from '../../components/health/VisitItemLoader';
import {
  AppointmentRow,
  MeasurementsRow,
  QuestionsRow,
  VisitSummaryRow,
} from '../../components/health/VisitLinkRows';
import { VisitTopics } from '../../components/health/VisitTopics';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { canMarkVisitDone } from '../../domain/checkupChanges';
import { listBookableDoses } from '../../domain/vaccination';
import { isOpen } from '../../domain/visits';
import { useToday } from '../../hooks/useToday';

export function VisitScreen({ route }) {
  const { t } = useTranslation();
  const { childId, visitId } = route.params;

  return (
    <VisitItemLoader childId={childId} checkupId={visitId} title={t('health.title')}>
      {({ child, visit }) => (
        <VisitDetails key={`${childId}:${visitId}`} child={child} visit={visit} />
      )}
    </VisitItemLoader>
  );
}

function VisitDetails({ child, visit }) {
  const { t } = useTranslation();
  const today = useToday();
  const bookableDoses = listBookableDoses(visit, today);
  const hasDoses = visit.doses.length > 0;
  const hasAppointmentRow = isOpen(visit) || visit.appointmentAt !== null;

  return (
    <Screen header={<ScreenHeader title={t('health.visitTitle', { name: child.name })} />}>
      <VisitIntro visit={visit} />
      <VisitCard child={child} visit={visit}>
        {hasDoses && canMarkVisitDone(child, visit, today) && (
          <VisitDoneButton child={child} visit={visit} />
        )}
        {bookableDoses.length > 0 && <DoseAppointmentButton child={child} doses={bookableDoses} />}
      </VisitCard>
      <ListCard>
        {hasAppointmentRow && <AppointmentRow child={child} visit={visit} />}
        <QuestionsRow child={child} visit={visit} />
        <MeasurementsRow child={child} visit={visit} />
        <VisitSummaryRow child={child} visit={visit} />
      </ListCard>
      <VisitTopics visit={visit} />
      {hasDoses && <VaccineGuidance child={child} visit={visit} />}
      <VaccinationNotes visit={visit} />
      {!hasDoses && <IllnessNotice child={child} />}
      <ProgrammeNotes child={child} />
    </Screen>
  );
}
