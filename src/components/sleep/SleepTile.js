import { useTranslation } from 'react-i18next';

import { LOG_ICONS } from '../../constants/logIcons';
import { MS_PER_MINUTE } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { useSleepActions } from '../../hooks/useSleepActions';
import { formatRunningSleep, formatTimeAwake } from '../../i18n/formatLog';
import { useGetSleepStatusQuery } from '../../store/sleepEndpoints';
import { HomeTile } from '../log/HomeTile';
import { QueryTile } from '../log/QueryTile';

export function SleepTile({ child }) {
  const { t } = useTranslation();
  const now = useNow(MS_PER_MINUTE);
  const statusQuery = useGetSleepStatusQuery(child.id);
  const { startTimer, stopTimer } = useSleepActions(child);
  const appearance = { icon: LOG_ICONS.sleep, accent: 'sleep', title: t('log.segments.sleep') };

  return (
    <QueryTile query={statusQuery} appearance={appearance}>
      {({ runningLog, lastEnd }) =>
        runningLog ? (
          <HomeTile
            {...appearance}
            timerStart={runningLog.start}
            status={formatRunningSleep(runningLog, now)}
            actionIcon="stop-circle"
            actionLabel={t('sleep.stopTimer')}
            onPress={() => stopTimer(runningLog)}
          />
        ) : (
          <HomeTile
            {...appearance}
            status={formatTimeAwake(lastEnd, now) ?? t('sleep.tapToStart')}
            actionIcon="play-circle"
            actionLabel={t('sleep.startTimer')}
            onPress={startTimer}
          />
        )
      }
    </QueryTile>
  );
}
