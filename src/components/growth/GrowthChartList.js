import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { MEASURES } from '../../domain/growthMeasures';
import { useGrowthChartState } from '../../hooks/useGrowthChartState';
import { useToday } from '../../hooks/useToday';
import { formatMeasureName } from '../../i18n/formatGrowth';
import { Footnote } from '../Footnote';
import { SectionHeading } from '../SectionHeading';
import { SegmentedCard } from '../SegmentedCard';
import { GrowthChartCard } from './GrowthChartCard';
import { GrowthChartNotes } from './GrowthChartNotes';
import { MeasurementRow } from './MeasurementRow';

/** The chart, above a list of the same measurements that is its text equivalent. */
export function GrowthChartList({ child, entries, initialMeasure, initialEntryId }) {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const today = useToday();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const listRef = useRef(null);
  const chartState = useGrowthChartState({ child, entries, initialMeasure, initialEntryId });
  const { measure, measurements, selectedMeasurement, ageRange } = chartState;
  const hasPercentiles = measurements.some(({ percentile }) => percentile !== null);
  const segments = MEASURES.map((value) => ({
    value,
    label: formatMeasureName(value, child, today),
    accent: 'growth',
  }));

  function showInChart(measurement) {
    chartState.selectMeasurement(measurement);
    listRef.current.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }

  const header = (
    <>
      <SegmentedCard segments={segments} value={measure} onChange={chartState.setMeasure} />
      <GrowthChartCard child={child} chartState={chartState} />
      <GrowthChartNotes child={child} measure={measure} ageRange={ageRange} />
      {measurements.length > 0 && (
        <SectionHeading
          title={t('growth.list.title')}
          detail={hasPercentiles && t('growth.percentile')}
        />
      )}
    </>
  );

  return (
    <FlatList
      ref={listRef}
      data={[...measurements].reverse()}
      keyExtractor={({ entryId }) => entryId}
      renderItem={({ item, index }) => (
        <MeasurementRow
          measurement={item}
          isSelected={item === selectedMeasurement}
          isFirst={index === 0}
          isLast={index === measurements.length - 1}
          onPress={() => showInChart(item)}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={hasPercentiles ? <Footnote text={t('growth.notes.percentile')} /> : null}
      ListFooterComponentStyle={styles.footer}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  footer: { marginTop: SPACING.md },
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
