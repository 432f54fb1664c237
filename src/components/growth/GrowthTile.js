import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../i18n/formatDate';
import { formatMeasurement } from '../../i18n/formatGrowth';
import { useGetLatestWeightQuery } from '../../store/growthEndpoints';
import { joinWithDot } from '../../utils/text';
import { HomeTile } from '../log/HomeTile';
import { QueryTile } from '../log/QueryTile';

export function GrowthTile({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useGetLatestWeightQuery(child.id);
  const appearance = { icon: 'scale-bathroom', accent: 'growth', title: t('growth.title') };

  function formatStatus(latestWeight) {
    if (latestWeight === null) {
      return t('growth.tile.empty');
    }
    return joinWithDot([
      formatMeasurement({ measure: 'weight', value: latestWeight.value }),
      // No-break spaces move the whole date to the second line of a narrow tile.
      formatShortDate(latestWeight.date, today).replaceAll(' ', '\u00a0'),
    ]);
  }

  return (
    <QueryTile query={query} appearance={appearance}>
      {(latestWeight) => (
        <HomeTile
          {...appearance}
          status={formatStatus(latestWeight)}
          actionLabel={t('growth.add')}
          onPress={() => navigation.navigate(ROUTES.growthForm, { childId: child.id })}
        />
      )}
    </QueryTile>
  );
}
