import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { EMPTY_FEED_TOTALS, groupFeedPagesByDay } from '../../domain/feedTotals';
import { useToday } from '../../hooks/useToday';
import { formatDurationFigure } from '../../i18n/formatDuration';
import { formatAmount } from '../../i18n/formatLog';
import {
  useGetFeedPagesInfiniteQuery,
  useGetFeedStatusQuery,
  useGetFeedTotalsQuery,
} from '../../store/feedEndpoints';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { FigureRow } from '../FigureRow';
import { LogList } from '../log/LogList';
import { FeedDay } from './FeedDay';
import { FeedTimerCard } from './FeedTimerCard';
import { FoodIllustration } from './FoodIllustration';

function FeedOverview({ totals: { feedCount, durationMin, amountMl } = EMPTY_FEED_TOTALS }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('food.feedsToday'), value: String(feedCount) },
    { label: t('food.types.breast'), ...formatDurationFigure(durationMin) },
    { label: t('food.types.bottle'), value: formatAmount(amountMl) },
  ];

  return (
    <Card>
      <FigureRow figures={figures} />
    </Card>
  );
}

/** Needs one `key` per child: `data` keeps the previous result when a query's arguments change. */
export function FoodSegment({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const pagesQuery = useGetFeedPagesInfiniteQuery(child.id);
  const statusQuery = useGetFeedStatusQuery(child.id);
  const todayQuery = useGetFeedTotalsQuery({ childId: child.id, startDate: today, endDate: today });
  const pages = pagesQuery.data?.pages;
  const days = useMemo(() => groupFeedPagesByDay(pages ?? []), [pages]);
  const addFeed = () => navigation.navigate(ROUTES.feedForm, { childId: child.id });

  return (
    <LogList
      pagesQuery={pagesQuery}
      headerQueries={[statusQuery, todayQuery]}
      header={
        <>
          <FeedTimerCard child={child} status={statusQuery.data} />
          {days.length > 0 && <FeedOverview totals={todayQuery.data?.[today]} />}
        </>
      }
      days={days}
      renderItem={({ item }) => <FeedDay child={child} day={item} />}
      emptyState={
        <EmptyState
          illustration={<FoodIllustration />}
          title={t('food.emptyTitle')}
          message={t('food.emptyMessage')}
          actionLabel={t('food.add')}
          onAction={addFeed}
        />
      }
      addLabel={t('food.add')}
      onAdd={addFeed}
    />
  );
}
