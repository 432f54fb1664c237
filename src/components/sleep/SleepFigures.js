import { useTranslation } from 'react-i18next';

import { MS_PER_MINUTE } from '../../constants/time';
import { summarizeSleep } from '../../domain/sleepTotals';
import { getWeekRange } from '../../domain/week';
import { useNow } from '../../hooks/useNow';
import { useToday } from '../../hooks/useToday';
import { formatDurationFigure } from '../../i18n/formatDuration';
import { FigureRow } from '../FigureRow';

/** `sleepLogs` are those of the last seven days. */
export function SleepFigures({ sleepLogs }) {
  const { t } = useTranslation();
  const today = useToday();
  const now = useNow(MS_PER_MINUTE);
  const summary = summarizeSleep(sleepLogs, { ...getWeekRange(today), now });

  return (
    <FigureRow
      figures={[
        { label: t('common.today'), ...formatDurationFigure(summary.minutesByDay[today] ?? 0) },
        { label: t('sleep.average'), ...formatDurationFigure(summary.averageMinutes) },
        { label: t('sleep.longest'), ...formatDurationFigure(summary.longestMinutes) },
      ]}
    />
  );
}
