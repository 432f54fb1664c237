import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { filterByRange } from '../../domain/diaryExport';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../i18n/formatDate';
import { ListCard } from '../ListCard';
import { RadioRow } from '../RadioRow';

/** Selects a key of `rangesByName`. `children` appear under the selected row. */
export function RangeOptions({ rangesByName, outline, selectedName, onSelect, children }) {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();

  function describeRange(range) {
    const dates = formatDateRange(range.startDate, range.endDate, today);
    const entryCount = t('diaryExport.entryCount', { count: filterByRange(outline, range).length });
    return isNarrow
      ? { subtitle: `${dates}\n${entryCount}` }
      : { subtitle: dates, value: entryCount };
  }

  return (
    <ListCard role="radiogroup" aria-label={t('diaryExport.period')}>
      {Object.entries(rangesByName).map(([name, range]) => {
        const isSelected = name === selectedName;
        return (
          <View key={name}>
            <RadioRow
              isSelected={isSelected}
              title={t(`diaryExport.ranges.${name}`)}
              {...(name !== 'custom' && describeRange(range))}
              onPress={() => onSelect(name)}
            />
            {isSelected && children}
          </View>
        );
      })}
    </ListCard>
  );
}
