import { MS_PER_SECOND } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { formatStopwatch } from '../../i18n/formatDuration';
import { AppText } from '../AppText';

/** The time since `start`. This is the only component that re-renders every second. */
export function StopwatchText({ start, ...textProps }) {
  const now = useNow(MS_PER_SECOND);

  return <AppText {...textProps}>{formatStopwatch(now - start)}</AppText>;
}
