import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { exceedsAgeLimit } from '../../domain/vaccination';
import { isOpen } from '../../domain/visits';
import { useCheckupActions } from '../../hooks/useCheckupActions';
import { useToday } from '../../hooks/useToday';
import { formatLastDate } from '../../i18n/formatVisit';
import { localizeText } from '../../i18n/i18n';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { AgeLimitNotice } from './AgeLimitNotice';
import { VisitRow } from './VisitRow';

function LastDateNotice({ dose }) {
  const today = useToday();

  if (exceedsAgeLimit(dose, today)) {
    return <AgeLimitNotice dose={dose} />;
  }
  return <Notice message={`${localizeText(dose.label)}: ${formatLastDate(dose, today)}`} />;
}

/** Asks what became of an open visit whose date has just passed. */
export function RecentVisitCard({ child, visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { markVisitDone, skipVisit } = useCheckupActions(child);
  const limitedDose = visit.doses.find((dose) => isOpen(dose) && dose.lastDate !== null);

  function openAppointmentForm() {
    navigation.navigate(ROUTES.appointmentForm, { childId: child.id, checkupId: visit.id });
  }

  const actions = [
    {
      label: t('health.states.checkup.done'),
      accent: 'growth',
      onPress: () => markVisitDone(visit),
    },
    { label: t('health.newDate'), onPress: openAppointmentForm },
    { label: t('health.states.checkup.skipped'), onPress: () => skipVisit(visit) },
  ];

  return (
    <Card style={styles.card}>
      <VisitRow child={child} visit={visit} accent="sleep" detail={t('health.recentQuestion')} />
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="tonal"
            aria-label={`${action.label}, ${localizeText(visit.label)}`}
            style={styles.action}
            {...action}
          />
        ))}
      </View>
      {limitedDose && (
        <View style={styles.notice}>
          <LastDateNotice dose={limitedDose} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  notice: { marginTop: SPACING.xs },
});
