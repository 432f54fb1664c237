import { useTranslation } from 'react-i18next';

import { isGrowthCorrected } from '../../domain/correctedAge';
import { isAfterReference } from '../../domain/growthMeasurements';
import { Notice } from '../Notice';

/** Explains why measurements on `dates` use corrected age or have no percentile, if any do. */
export function PercentileNotices({ child, dates }) {
  const { t } = useTranslation();

  if (child.sex === 'unstated') {
    return <Notice message={t('growth.noPercentile.unstatedSex')} />;
  }
  return (
    <>
      {dates.some((date) => isAfterReference(child, date)) && (
        <Notice message={t('growth.noPercentile.afterReference')} />
      )}
      {dates.some((date) => isGrowthCorrected(child, date)) && (
        <Notice
          icon="calendar-heart"
          message={t('growth.notes.correctedAge', { name: child.name })}
        />
      )}
    </>
  );
}
