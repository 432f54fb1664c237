import { useTranslation } from 'react-i18next';

import { MS_PER_MINUTE } from '../../constants/time';
import { getElapsedMinutes } from '../../domain/logTime';
import { useNow } from '../../hooks/useNow';
import { useSleepActions } from '../../hooks/useSleepActions';
import { formatTime } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import { formatRunningSleep } from '../../i18n/formatLog';
import { AppText } from '../AppText';
import { TimerCard, TimerReading } from '../log/TimerCard';

function AwakeReading({ lastEnd, now }) {
  const { t } = useTranslation();
  const minutes = getElapsedMinutes(lastEnd, now);

  if (minutes === null) {
    return <AppText variant="heading">{t('sleep.timerTitle')}</AppText>;
  }
  return (
    <>
      <AppText variant="label" color="textMuted">
        {t('sleep.awakeSince', { time: formatTime(lastEnd) })}
      </AppText>
      <AppText variant="display">{formatDuration(minutes)}</AppText>
    </>
  );
}

export function SleepTimerCard({ child, status: { runningLog, lastEnd } }) {
  const { t } = useTranslation();
  const now = useNow(MS_PER_MINUTE);
  const { openForm, startTimer, stopTimer } = useSleepActions(child);

  if (!runningLog) {
    return (
      <TimerCard accent="sleep" buttonLabel={t('sleep.fellAsleep')} onPress={startTimer}>
        <AwakeReading lastEnd={lastEnd} now={now} />
      </TimerCard>
    );
  }
  return (
    <TimerCard
      isRunning
      accent="sleep"
      buttonLabel={t('sleep.wokeUp')}
      onPress={() => stopTimer(runningLog)}
    >
      <TimerReading
        accent="sleep"
        caption={formatRunningSleep(runningLog, now)}
        start={runningLog.start}
        onEdit={() => openForm({ sleepLogId: runningLog.id })}
      />
    </TimerCard>
  );
}
