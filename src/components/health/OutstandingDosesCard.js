import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { canEditDoseAppointment, isAfterLastDate } from '../../domain/vaccination';
import { listOutstandingDoses } from '../../domain/visitSections';
import { useToday } from '../../hooks/useToday';
import { ListCard } from '../ListCard';
import { AppointmentButton } from './AppointmentButton';
import { ItemRow } from './ItemRow';
import { VisitRow } from './VisitRow';

export function OutstandingDosesCard({ child, visit }) {
  const { t } = useTranslation();
  const today = useToday();
  const doses = listOutstandingDoses(visit);
  const count = doses.filter((dose) => !isAfterLastDate(dose, today)).length;
  const detail = count > 0 && t('health.outstandingCount', { count });

  return (
    <ListCard>
      <VisitRow isCardHeader child={child} visit={visit} accent="sleep" detail={detail} />
      {doses.map((dose) => (
        <View key={dose.id}>
          <ItemRow child={child} visit={visit} item={dose} />
          {canEditDoseAppointment(visit, dose, today) && (
            <AppointmentButton child={child} item={dose} style={styles.button} />
          )}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: SPACING.md },
});
