import { useTranslation } from 'react-i18next';

import { MS_PER_MINUTE } from '../../constants/time';
import { useFeedActions } from '../../hooks/useFeedActions';
import { useNow } from '../../hooks/useNow';
import { formatRunningFeed } from '../../i18n/formatLog';
import { Card } from '../Card';
import { TimerCard, TimerReading } from '../log/TimerCard';
import { LastFeedText } from './LastFeedText';
import { QuickFeedButtons } from './QuickFeedButtons';
import { SwitchSideButton } from './SwitchSideButton';

/** The running breast timer, or else the buttons that start one or log a bottle. */
export function FeedTimerCard({ child, status }) {
  const { t } = useTranslation();
  const now = useNow(MS_PER_MINUTE);
  const actions = useFeedActions(child);
  const { runningLog, lastLog } = status;

  if (!runningLog) {
    return (
      <Card>
        <LastFeedText lastLog={lastLog} />
        <QuickFeedButtons status={status} actions={actions} />
      </Card>
    );
  }
  return (
    <TimerCard
      isRunning
      accent="food"
      buttonLabel={t('food.stop')}
      onPress={() => actions.stopTimer(runningLog)}
      footer={<SwitchSideButton runningLog={runningLog} actions={actions} />}
    >
      <TimerReading
        accent="food"
        caption={formatRunningFeed(runningLog, now)}
        start={runningLog.start}
        onEdit={() => actions.openForm({ feedLogId: runningLog.id })}
      />
    </TimerCard>
  );
}
