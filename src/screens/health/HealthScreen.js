import { useTranslation } from 'react-i18next';

import { VisitSections } from '../../components/health/VisitSections';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { TabHeader } from '../../components/TabHeader';
import { buildVisits } from '../../domain/visits';
import { useActiveChild } from '../../hooks/useChildren';
import { useGetCheckupRecordsQuery } from '../../store/checkupEndpoints';

export function HealthScreen() {
  const { t } = useTranslation();
  const child = useActiveChild();
  const recordsQuery = useGetCheckupRecordsQuery(child.id);

  return (
    <Screen header={<TabHeader title={t('health.title')} />} isScrollable={false}>
      <ScrollArea key={child.id}>
        <QueryContent query={recordsQuery}>
          {(records) => <VisitSections child={child} visits={buildVisits(child, records)} />}
        </QueryContent>
      </ScrollArea>
    </Screen>
  );
}
