import { MINUTES_PER_HOUR, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../constants/time';
import { i18n } from './i18n';

/** "48 min", "2 h" or "7 h 54 min". `isCompact` shortens the last form to "7 h 54 m". */
export function formatDuration(totalMinutes, { isCompact = false } = {}) {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return i18n.t('duration.minutes', { minutes });
  }
  if (minutes === 0) {
    return i18n.t('duration.hours', { hours });
  }
  return i18n.t(isCompact ? 'duration.compact' : 'duration.full', { hours, minutes });
}

/** Returns the texts of a FigureRow item. Screen readers would read the compact "m" as metres. */
export function formatDurationFigure(minutes) {
  if (minutes === null) {
    return { value: '–' };
  }
  return {
    value: formatDuration(minutes, { isCompact: true }),
    accessibleValue: formatDuration(minutes),
  };
}

/** "0:42:08". A negative `durationMs`, which a clock set back can cause, shows as zero. */
export function formatStopwatch(durationMs) {
  const elapsedMs = Math.max(0, durationMs);
  const hours = Math.floor(elapsedMs / MS_PER_HOUR);
  const minutes = Math.floor((elapsedMs % MS_PER_HOUR) / MS_PER_MINUTE);
  const seconds = Math.floor((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}
