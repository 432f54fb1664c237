import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { FoodTile } from '../food/FoodTile';
import { HomeSwitchSideButton } from '../food/HomeSwitchSideButton';
import { GrowthTile } from '../growth/GrowthTile';
import { SleepTile } from '../sleep/SleepTile';

export function HomeTiles({ child }) {
  // The key resets the guard against repeated taps, so a twin's timer can be started at once.
  return (
    <View key={child.id} style={styles.container}>
      <View style={styles.row}>
        <SleepTile child={child} />
        <FoodTile child={child} />
        <GrowthTile child={child} />
      </View>
      <HomeSwitchSideButton child={child} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
