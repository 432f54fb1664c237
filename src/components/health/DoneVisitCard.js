import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { Button } from '../Button';
import { VisitCard } from './VisitCard';
import { VisitRow } from './VisitRow';

/** A visit that was completed today. It leads to the measurements and to the vaccine aftercare. */
export function DoneVisitCard({ child, visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVaccinated = visit.doses.some((dose) => dose.state === 'done');
  const detail = isVaccinated ? t('health.aftercareLink') : t('health.allDone');

  return (
    <VisitCard
      child={child}
      visit={visit}
      header={<VisitRow isCardHeader child={child} visit={visit} accent="growth" detail={detail} />}
    >
      <Button
        variant="tonal"
        accent="growth"
        icon="scale-bathroom"
        label={t('health.measurements.logToday')}
        onPress={() =>
          navigation.navigate(ROUTES.growthForm, { childId: child.id, date: visit.doneDate })
        }
      />
    </VisitCard>
  );
}
