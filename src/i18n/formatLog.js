import { isStaleFeedTimer } from '../domain/feedLog';
import { getElapsedMinutes } from '../domain/logTime';
import { isStaleSleepTimer } from '../domain/sleepLog';
import { joinWithDot } from '../utils/text';
import { formatTime } from './formatDate';
import { formatDuration } from './formatDuration';
import { i18n } from './i18n';

/** "19:40 – 06:10", or "19:40 – now" while the timer runs. */
export function formatSleepRange({ start, end }) {
  return `${formatTime(start)} – ${end ? formatTime(end) : i18n.t('sleep.untilNow')}`;
}

/** "Asleep since 11:12", or a question once the timer is stale. */
export function formatRunningSleep(sleepLog, now) {
  return isStaleSleepTimer(sleepLog, now)
    ? i18n.t('log.staleTimer')
    : i18n.t('sleep.since', { time: formatTime(sleepLog.start) });
}

/** "Awake 48 min", or null if `lastEnd` is absent or 24 hours old. */
export function formatTimeAwake(lastEnd, now) {
  const minutes = getElapsedMinutes(lastEnd, now);
  if (minutes === null) {
    return null;
  }
  return minutes === 0
    ? i18n.t('sleep.justWoke')
    : i18n.t('sleep.awakeFor', { duration: formatDuration(minutes) });
}

/** "35 min ago" */
export function formatTimeAgo(minutes) {
  return i18n.t('log.ago', { duration: formatDuration(minutes) });
}

/** "35 min ago · left", counted from its start, or null if `feedLog` is absent or 24 hours old. */
export function formatLastFeed(feedLog, now) {
  const minutes = getElapsedMinutes(feedLog?.start, now);
  if (minutes === null) {
    return null;
  }
  return joinWithDot([
    minutes === 0 ? i18n.t('log.justNow') : formatTimeAgo(minutes),
    i18n.t(`food.shortKinds.${feedLog.kind}`).toLowerCase(),
  ]);
}

/** "Left since 03:12", or a question once the timer is stale. */
export function formatRunningFeed(feedLog, now) {
  const side = i18n.t(`food.shortKinds.${feedLog.kind}`);
  return isStaleFeedTimer(feedLog, now)
    ? i18n.t('log.staleTimer')
    : i18n.t('food.since', { side, time: formatTime(feedLog.start) });
}

/** "120 ml" */
export function formatAmount(amountMl) {
  return i18n.t('food.amountMl', { amountMl });
}

/** "45 min · 210 ml". Leaves out a quantity that is null or 0. */
export function formatFeedQuantities({ durationMin, amountMl }) {
  return joinWithDot([
    durationMin && formatDuration(durationMin),
    amountMl && formatAmount(amountMl),
  ]);
}
