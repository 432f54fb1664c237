import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useGetGrowthEntryPagesInfiniteQuery } from '../../store/growthEndpoints';
import { AddButton } from '../AddButton';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { SectionHeading } from '../SectionHeading';
import { GrowthEntryCard } from './GrowthEntryCard';
import { GrowthIllustration } from './GrowthIllustration';
import { GrowthOverview } from './GrowthOverview';
import { PercentileNotices } from './PercentileNotices';

export function GrowthSegment({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetGrowthEntryPagesInfiniteQuery(child.id);
  const pages = query.currentData?.pages ?? [];
  const entries = pages.flatMap((page) => page.rows);
  const hasEntries = entries.length > 0;
  const openForm = () => navigation.navigate(ROUTES.growthForm, { childId: child.id });
  const openChart = () => navigation.navigate(ROUTES.growthChart, { childId: child.id });

  const chartButton = (
    <Button
      variant={hasEntries ? 'tonal' : 'text'}
      accent="growth"
      icon="chart-bell-curve-cumulative"
      label={t('growth.list.openChart')}
      onPress={openChart}
    />
  );
  const header = (
    <>
      <GrowthOverview child={child} latestValues={pages[0]?.latestValues}>
        {chartButton}
      </GrowthOverview>
      <PercentileNotices child={child} dates={entries.map(({ date }) => date)} />
      <SectionHeading title={t('growth.list.title')} />
    </>
  );
  const emptyState = (
    <View style={styles.emptyState}>
      <EmptyState
        illustration={<GrowthIllustration />}
        title={t('growth.list.emptyTitle')}
        message={t('growth.list.emptyMessage')}
        actionLabel={t('growth.add')}
        onAction={openForm}
      />
      {chartButton}
    </View>
  );

  return (
    <>
      <PagedList
        key={child.id}
        query={query}
        data={entries}
        renderItem={({ item }) => <GrowthEntryCard child={child} entry={item} />}
        header={hasEntries ? header : null}
        emptyState={emptyState}
      />
      {hasEntries && <AddButton label={t('growth.add')} onPress={openForm} />}
    </>
  );
}

const styles = StyleSheet.create({
  emptyState: { gap: SPACING.sm },
});
