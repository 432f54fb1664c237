import { useTranslation } from 'react-i18next';

import { VisitSections } from '../../components/health/VisitSections';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { TabHeader } from '../../components/TabHeader';
import { buildVisits } from '../../domain/visits';
import { useActiveChild } from '../../hooks/useChildren';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useGetCheckupRecordsQuery } from '../../store/checkupEndpoints';

export function HealthScreen() {
  const { t } = useTranslation();
  const child = useActiveChild();
  const recordsQuery = useGetCheckupRecordsQuery(child.id);
  // The short title leaves room for the child's name on a narrow screen.
  const title = useIsNarrowScreen() ? t('tabs.health') : t('health.title');

  return (
    <Screen header={<TabHeader title={title} />} isScrollable={false}>
      <ScrollArea key={child.id}>
        <QueryContent query={recordsQuery}>
          {(records) => <VisitSections child={child} visits={buildVisits(child, records)} />}
        </QueryContent>
      </ScrollArea>
    </Screen>
  );
}
