import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LOG_ICONS } from '../../constants/logIcons';
import { MS_PER_MINUTE } from '../../constants/time';
import { getFeedType } from '../../domain/feedLog';
import { useNow } from '../../hooks/useNow';
import { formatLastFeed, formatRunningFeed } from '../../i18n/formatLog';
import { HomeTile } from '../log/HomeTile';
import { QueryTile } from '../log/QueryTile';
import { QuickFeedSheet } from './QuickFeedSheet';

/** `statusQuery` comes from `useGetFeedStatusQuery`, and `actions` from `useFeedActions`. */
export function FoodTile({ child, statusQuery, actions }) {
  const { t } = useTranslation();
  const now = useNow(MS_PER_MINUTE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = statusQuery.currentData;
  const icon = LOG_ICONS[getFeedType(status?.lastLog?.kind ?? 'bottle')];
  const appearance = { icon, accent: 'food', title: t('log.segments.food') };

  function openSheet() {
    // This handler receives the second tap of a double tap on Stop.
    if (!actions.isRepeatedTap()) {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <QueryTile query={statusQuery} appearance={appearance}>
        {({ runningLog, lastLog }) =>
          runningLog ? (
            <HomeTile
              {...appearance}
              timerStart={runningLog.start}
              status={formatRunningFeed(runningLog, now)}
              actionIcon="stop-circle"
              actionLabel={t('food.stopTimer')}
              onPress={() => actions.stopTimer(runningLog)}
            />
          ) : (
            <HomeTile
              {...appearance}
              status={formatLastFeed(lastLog, now) ?? t('food.tapToLog')}
              actionLabel={t('food.openSheet')}
              onPress={openSheet}
            />
          )
        }
      </QueryTile>
      {isSheetOpen && (
        <QuickFeedSheet
          child={child}
          initialStatus={status}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
