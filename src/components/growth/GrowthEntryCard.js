import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { listEntryMeasurements } from '../../domain/growthMeasurements';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import {
  formatMeasurement,
  formatMeasurementAges,
  formatMeasureName,
} from '../../i18n/formatGrowth';
import { useDeleteGrowthEntryMutation } from '../../store/growthEndpoints';
import { joinWithDot } from '../../utils/text';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { RecordMenu } from '../RecordMenu';
import { MeasurementFigure } from './MeasurementFigure';
import { OutlierTag } from './OutlierTag';

export const GrowthEntryCard = memo(function GrowthEntryCard({ child, entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const [deleteGrowthEntry] = useDeleteGrowthEntryMutation();
  const dateText = formatDate(entry.date, useToday());
  const measurements = listEntryMeasurements(child, entry);
  const outliers = measurements.filter(({ isOutlier }) => isOutlier);

  function openForm() {
    navigation.navigate(ROUTES.growthForm, { childId: child.id, growthEntryId: entry.id });
  }

  function openChart(measure) {
    navigation.navigate(ROUTES.growthChart, {
      childId: child.id,
      measure,
      growthEntryId: entry.id,
    });
  }

  async function deleteEntry() {
    await deleteGrowthEntry(entry.id).unwrap();
    showSnackbar(t('growth.list.deleted'));
  }

  const menu = (
    <RecordMenu
      label={dateText}
      deleteTitle={t('growth.list.deleteTitle')}
      deleteMessage={t('growth.list.deleteMessage', {
        values: joinWithDot(measurements.map(formatMeasurement)),
        date: dateText,
      })}
      onEdit={openForm}
      onDelete={deleteEntry}
    />
  );

  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="scale-bathroom" accent="growth" />}
        title={dateText}
        subtitle={formatMeasurementAges(child, entry.date)}
        control={menu}
      />
      <View style={styles.body}>
        <View style={styles.figures}>
          {measurements.map((measurement) => (
            <MeasurementFigure
              key={measurement.measure}
              child={child}
              measurement={measurement}
              onPress={() => openChart(measurement.measure)}
            />
          ))}
        </View>
        {outliers.map(({ measure }) => (
          <OutlierTag key={measure} measureName={formatMeasureName(measure, child, entry.date)} />
        ))}
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  body: { gap: SPACING.xs, paddingVertical: SPACING.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
});
