import { useTranslation } from 'react-i18next';

import { getWeekRange } from '../../charts/sleepChart';
import { MS_PER_MINUTE } from '../../constants/time';
import { summarizeSleep } from '../../domain/sleepTotals';
import { useNow } from '../../hooks/useNow';
import { useToday } from '../../hooks/useToday';
import { formatDuration } from '../../i18n/formatDuration';
import { FigureRow } from '../FigureRow';

/** `sleepLogs` are those of the last seven days. */
export function SleepFigures({ sleepLogs }) {
  const { t } = useTranslation();
  const today = useToday();
  const now = useNow(MS_PER_MINUTE);
  const summary = summarizeSleep(sleepLogs, { ...getWeekRange(today), now });
  const formatFigure = (minutes) => formatDuration(minutes ?? 0, { isCompact: true });

  return (
    <FigureRow
      figures={[
        { label: t('common.today'), value: formatFigure(summary.minutesByDay[today]) },
        { label: t('sleep.average'), value: formatFigure(summary.averageMinutes) },
        { label: t('sleep.longest'), value: formatFigure(summary.longestMinutes) },
      ]}
    />
  );
}
