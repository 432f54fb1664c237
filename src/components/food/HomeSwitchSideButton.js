import { useFeedActions } from '../../hooks/useFeedActions';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { useGetFeedStatusQuery } from '../../store/feedEndpoints';
import { SwitchSideButton } from './SwitchSideButton';

/** Sits under the home tiles while a breast timer runs, because the tile itself stops the timer. */
export function HomeSwitchSideButton({ child }) {
  const surfaceStyle = useSurfaceStyle();
  const actions = useFeedActions(child);
  const runningLog = useGetFeedStatusQuery(child.id).currentData?.runningLog;

  if (!runningLog) {
    return null;
  }
  return <SwitchSideButton runningLog={runningLog} actions={actions} style={surfaceStyle} />;
}
