/** Rows that lead from a visit to its forms and to its summary. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { getRecordDate, isDoneDateAmbiguous } from '../../domain/checkupChanges';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { formatAppointment } from '../../i18n/formatVisit';
import { localizeText } from '../../i18n/i18n';
import { joinWithComma } from '../../utils/text';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { DoneDatePrompt } from './DoneDatePrompt';

function LinkRow({ icon, accent, routeName, routeParams, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconBadge icon={icon} accent={accent} />}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate(routeName, routeParams)}
      {...rowProps}
    />
  );
}

export function AppointmentRow({ child, visit }) {
  const { t } = useTranslation();
  const today = useToday();
  const texts =
    visit.appointmentAt === null
      ? { title: t('health.appointment.add'), subtitle: t('health.appointment.addHint') }
      : {
          title: t('health.appointment.title'),
          subtitle: formatAppointment(visit.appointmentAt, today),
        };

  return (
    <LinkRow
      icon="calendar-clock-outline"
      accent="primary"
      routeName={ROUTES.appointmentForm}
      routeParams={{ childId: child.id, checkupId: visit.id }}
      {...texts}
    />
  );
}

/** Shows the questions in full unless `maxLineCount` is set. */
export function QuestionsRow({ child, visit, hasVisitLabel = false, maxLineCount }) {
  const { t } = useTranslation();
  const title = t('health.questions.title');
  const subtitle = hasVisitLabel && localizeText(visit.label);
  const text = visit.questionsText ?? t('health.questions.emptyHint');

  return (
    <LinkRow
      aria-label={joinWithComma([title, subtitle, text])}
      icon="chat-question-outline"
      accent="food"
      title={title}
      subtitle={subtitle}
      routeName={ROUTES.questionsForm}
      routeParams={{ childId: child.id, checkupId: visit.id }}
    >
      <AppText variant="label" color="textMuted" numberOfLines={maxLineCount}>
        {text}
      </AppText>
    </LinkRow>
  );
}

export function MeasurementsRow({ child, visit }) {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  const visitDate = getRecordDate(child, visit, today);
  const title =
    visitDate === today ? t('health.measurements.logToday') : t('health.measurements.logThatDay');
  const openForm = (date) => navigation.navigate(ROUTES.growthForm, { childId: child.id, date });

  return (
    <DoneDatePrompt child={child} visit={visit} onChoose={openForm}>
      {(requestDate) => (
        <ListRow
          leading={<IconBadge icon="scale-bathroom" accent="growth" />}
          title={title}
          subtitle={!isDoneDateAmbiguous(visit, visit, today) && formatDate(visitDate, today)}
          trailingIcon="chevron-right"
          onPress={requestDate}
        />
      )}
    </DoneDatePrompt>
  );
}

/** `visit` is optional. */
export function VisitSummaryRow({ child, visit }) {
  const { t } = useTranslation();

  return (
    <LinkRow
      icon="file-document-outline"
      accent="sleep"
      title={t('health.summary.title')}
      subtitle={t('health.summary.hint')}
      routeName={ROUTES.visitSummary}
      routeParams={{ childId: child.id, visitId: visit?.id }}
    />
  );
}
