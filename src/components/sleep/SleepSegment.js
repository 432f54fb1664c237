import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { groupSleepPagesByDay } from '../../domain/sleepTotals';
import { getWeekRange } from '../../domain/week';
import { useToday } from '../../hooks/useToday';
import {
  useGetSleepLogsInRangeQuery,
  useGetSleepPagesInfiniteQuery,
  useGetSleepStatusQuery,
} from '../../store/sleepEndpoints';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { LogList } from '../log/LogList';
import { SleepDay } from './SleepDay';
import { SleepFigures } from './SleepFigures';
import { SleepIllustration } from './SleepIllustration';
import { SleepTimerCard } from './SleepTimerCard';
import { SleepWeekPager } from './SleepWeekPager';

/** Needs one `key` per child: `data` keeps the previous result when a query's arguments change. */
export function SleepSegment({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const pagesQuery = useGetSleepPagesInfiniteQuery(child.id);
  const statusQuery = useGetSleepStatusQuery(child.id);
  const weekQuery = useGetSleepLogsInRangeQuery({ childId: child.id, ...getWeekRange(today) });
  const pages = pagesQuery.data?.pages;
  const days = useMemo(() => groupSleepPagesByDay(pages ?? []), [pages]);
  const addSleep = () => navigation.navigate(ROUTES.sleepForm, { childId: child.id });

  return (
    <LogList
      pagesQuery={pagesQuery}
      headerQueries={[statusQuery, weekQuery]}
      header={
        <>
          <SleepTimerCard child={child} status={statusQuery.data} />
          {days.length > 0 && (
            <Card>
              <SleepFigures sleepLogs={weekQuery.data} />
              <SleepWeekPager child={child} />
            </Card>
          )}
        </>
      }
      days={days}
      renderItem={({ item }) => <SleepDay child={child} day={item} />}
      emptyState={
        <EmptyState
          illustration={<SleepIllustration />}
          title={t('sleep.emptyTitle')}
          message={t('sleep.emptyMessage')}
          actionLabel={t('sleep.add')}
          onAction={addSleep}
        />
      }
      addLabel={t('sleep.add')}
      onAdd={addSleep}
    />
  );
}
