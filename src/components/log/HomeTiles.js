import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFeedActions } from '../../hooks/useFeedActions';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { useGetFeedStatusQuery } from '../../store/feedEndpoints';
import { FoodTile } from '../food/FoodTile';
import { SwitchSideButton } from '../food/SwitchSideButton';
import { GrowthTile } from '../growth/GrowthTile';
import { SleepTile } from '../sleep/SleepTile';

/** Needs one `key` per child, so that a child switch resets the repeated-tap guards. */
export function HomeTiles({ child }) {
  const surfaceStyle = useSurfaceStyle();
  const feedStatusQuery = useGetFeedStatusQuery(child.id);
  const feedActions = useFeedActions(child);
  const runningFeedLog = feedStatusQuery.currentData?.runningLog;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <SleepTile child={child} />
        <FoodTile child={child} statusQuery={feedStatusQuery} actions={feedActions} />
        <GrowthTile child={child} />
      </View>
      {runningFeedLog && (
        <SwitchSideButton runningLog={runningFeedLog} actions={feedActions} style={surfaceStyle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
