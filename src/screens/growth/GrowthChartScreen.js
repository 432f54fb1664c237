import { useTranslation } from 'react-i18next';

import { GrowthChartList } from '../../components/growth/GrowthChartList';
import { IconButton } from '../../components/IconButton';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ROUTES } from '../../constants/routes';
import { useChild } from '../../hooks/useChildren';
import { useGetGrowthEntriesQuery } from '../../store/growthEndpoints';

export function GrowthChartScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { childId, measure, growthEntryId } = route.params;
  const child = useChild(childId);
  const query = useGetGrowthEntriesQuery(childId);
  const title = t('growth.chart.title', { name: child.name });

  const addButton = (
    <IconButton
      isRaised
      icon="plus"
      label={t('growth.add')}
      onPress={() => navigation.navigate(ROUTES.growthForm, { childId })}
    />
  );

  return (
    <QueryScreen query={query} title={title}>
      {(entries) => (
        <Screen
          isScrollable={false}
          isEdgeToEdge
          header={<ScreenHeader title={title} actions={addButton} />}
        >
          <GrowthChartList
            child={child}
            entries={entries}
            initialMeasure={measure}
            initialEntryId={growthEntryId}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
