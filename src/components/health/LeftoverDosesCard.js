import { useTranslation } from 'react-i18next';

import { listLeftoverDoses } from '../../domain/visitSections';
import { VisitCard } from './VisitCard';
import { VisitRow } from './VisitRow';

export function LeftoverDosesCard({ child, visit }) {
  const { t } = useTranslation();
  const doses = listLeftoverDoses(visit);
  const detail = t('health.leftoverCount', { count: doses.length });

  return (
    <VisitCard
      child={child}
      visit={visit}
      items={doses}
      header={<VisitRow child={child} visit={visit} accent="sleep" detail={detail} />}
    />
  );
}
