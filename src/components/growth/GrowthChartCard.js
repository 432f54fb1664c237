import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { WARNING_ACCENT } from '../../constants/theme';
import { getMeasureTermId } from '../../domain/growthMeasurements';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChoiceGroup } from '../ChoiceGroup';
import { Notice } from '../Notice';
import { GrowthChart } from './GrowthChart';
import { SelectedMeasurement } from './SelectedMeasurement';

function EmptyHeading({ title, message }) {
  return (
    <View>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText variant="label" color="textMuted">
        {message}
      </AppText>
    </View>
  );
}

/** `chartState` is the result of `useGrowthChartState`. */
export function GrowthChartCard({ child, chartState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { measure, measurements, visibleMeasurements, selectedMeasurement, ageRange } = chartState;
  const isEmpty = measurements.length === 0;
  const rangeOptions = chartState.ageRanges.map(({ id, unit, count }) => ({
    value: id,
    label: t(`growth.shortAge.${unit}`, { count }),
  }));

  function openForm(growthEntryId) {
    navigation.navigate(ROUTES.growthForm, { childId: child.id, growthEntryId });
  }

  return (
    <Card>
      {isEmpty && (
        <EmptyHeading
          title={t(`growth.chart.empty.${getMeasureTermId(measure, child, today)}`)}
          message={t('growth.chart.emptyMessage')}
        />
      )}
      {!isEmpty && !selectedMeasurement && (
        <EmptyHeading
          title={t('growth.chart.emptyRangeTitle')}
          message={t('growth.chart.emptyRangeMessage')}
        />
      )}
      {selectedMeasurement && (
        <SelectedMeasurement
          child={child}
          measurement={selectedMeasurement}
          measurements={visibleMeasurements}
          onSelect={chartState.selectMeasurement}
        />
      )}
      <GrowthChart
        child={child}
        measure={measure}
        measurements={visibleMeasurements}
        ageRange={ageRange}
        selectedEntryId={selectedMeasurement?.entryId}
        onSelect={chartState.selectMeasurement}
      />
      <ChoiceGroup
        label={t('growth.chart.ageRange')}
        options={rangeOptions}
        value={ageRange.id}
        accent="growth"
        onChange={chartState.setAgeRangeId}
      />
      {selectedMeasurement?.isOutlier && (
        <Notice
          accent={WARNING_ACCENT}
          message={t('growth.chart.outlier')}
          actionLabel={t('growth.chart.edit')}
          onAction={() => openForm(selectedMeasurement.entryId)}
        />
      )}
      {isEmpty && (
        <Button icon="plus" label={t('growth.chart.addFirst')} onPress={() => openForm()} />
      )}
    </Card>
  );
}
