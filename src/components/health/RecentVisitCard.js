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
import { joinWithDot } from '../../utils/text';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { AgeLimitNotice } from './AgeLimitNotice';
import { getItemAppearance } from './getItemAppearance';
import { VisitDoneButton } from './VisitDoneButton';
import { VisitRow } from './VisitRow';

/** Names a dose that Done also marks. */
function DoseLine({ dose, today }) {
  const { icon, accent } = getItemAppearance(dose);

  return (
    <View style={styles.doseLine}>
      <Icon name={icon} color={accent} size={18} />
      <AppText variant="label" style={styles.doseText}>
        {joinWithDot([localizeText(dose.label), formatLastDate(dose, today)])}
      </AppText>
    </View>
  );
}

/** Offers Done, New date and Not held for an open visit whose date has passed. */
export function RecentVisitCard({ child, visit, nextVisit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { skipVisit } = useCheckupActions(child);
  const today = useToday();
  const expiredDose = visit.doses.find((dose) => exceedsAgeLimit(dose, today));

  function openAppointmentForm() {
    navigation.navigate(ROUTES.appointmentForm, { childId: child.id, checkupId: visit.id });
  }

  function getButtonProps(label) {
    return {
      variant: 'tonal',
      icon: null,
      label,
      'aria-label': `${label}, ${localizeText(visit.label)}`,
      style: styles.action,
    };
  }

  return (
    <Card style={styles.card}>
      <View>
        <VisitRow
          isCardHeader
          child={child}
          visit={visit}
          accent="sleep"
          detail={t('health.recentQuestion')}
        />
        {visit.doses.filter(isOpen).map((dose) => (
          <DoseLine key={dose.id} dose={dose} today={today} />
        ))}
      </View>
      <View style={styles.actions}>
        <VisitDoneButton
          {...getButtonProps(t('health.states.checkup.done'))}
          child={child}
          visit={visit}
        />
        <Button {...getButtonProps(t('health.newDate'))} onPress={openAppointmentForm} />
        <Button
          {...getButtonProps(t('health.states.checkup.skipped'))}
          onPress={() => skipVisit(visit, nextVisit)}
        />
      </View>
      {expiredDose && <AgeLimitNotice dose={expiredDose} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  doseLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  doseText: { flex: 1 },
});
