import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { FoodSegment } from '../../components/food/FoodSegment';
import { GrowthSegment } from '../../components/growth/GrowthSegment';
import { Screen } from '../../components/Screen';
import { SegmentedCard } from '../../components/SegmentedCard';
import { SleepSegment } from '../../components/sleep/SleepSegment';
import { TabHeader } from '../../components/TabHeader';
import { LOG_ICONS } from '../../constants/logIcons';
import { SPACING } from '../../constants/theme';
import { useActiveChild } from '../../hooks/useChildren';
import { selectUtcOffset } from '../../store/utcOffsetSlice';

const SEGMENT_ICONS = {
  sleep: LOG_ICONS.sleep,
  food: LOG_ICONS.bottle,
  growth: 'chart-bell-curve-cumulative',
};

export function LogScreen({ navigation, route }) {
  const { t } = useTranslation();
  const child = useActiveChild();
  // A new time zone moves sleeps and feeds to other days.
  const logKey = `${child.id}/${useSelector(selectUtcOffset)}`;
  const segment = route.params?.segment ?? 'sleep';
  const segments = Object.entries(SEGMENT_ICONS).map(([value, icon]) => ({
    value,
    icon,
    accent: value,
    label: t(`log.segments.${value}`),
  }));

  return (
    <Screen isScrollable={false} header={<TabHeader title={t('tabs.log')} />}>
      <View style={styles.segments}>
        <SegmentedCard
          segments={segments}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      {segment === 'sleep' && <SleepSegment key={logKey} child={child} />}
      {segment === 'food' && <FoodSegment key={logKey} child={child} />}
      {segment === 'growth' && <GrowthSegment key={child.id} child={child} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
