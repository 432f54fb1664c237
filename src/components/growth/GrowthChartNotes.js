import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { MAX_REFERENCE_AGE_DAYS, STANDING_HEIGHT_AGE_DAYS } from '../../domain/growthReference';
import { Footnote } from '../Footnote';
import { Notice } from '../Notice';

/** Explains whatever is particular about the curves for `child`, `measure` and `ageRange`. */
export function GrowthChartNotes({ child, measure, ageRange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (child.sex === 'unstated') {
    return (
      <Notice
        message={t('growth.noPercentile.unstatedSex')}
        actionLabel={t('growth.chart.setSex')}
        onAction={() => navigation.navigate(ROUTES.editChild, { childId: child.id })}
      />
    );
  }

  const isBornEarly = Boolean(child.expectedBirthDate);
  const extendsPastAgeTwo = ageRange.endAgeDays > STANDING_HEIGHT_AGE_DAYS;
  return (
    <>
      {ageRange.endAgeDays > MAX_REFERENCE_AGE_DAYS && (
        <Notice message={t('growth.noPercentile.afterReference')} />
      )}
      {isBornEarly && (
        <Notice
          icon="calendar-heart"
          message={t('growth.notes.shiftedCurves', { name: child.name })}
        />
      )}
      {isBornEarly && extendsPastAgeTwo && <Notice message={t('growth.notes.correctionStep')} />}
      {measure === 'head' && <Notice message={t('growth.notes.headReference')} />}
      {measure === 'length' && extendsPastAgeTwo && (
        <Footnote text={t('growth.notes.lengthStep')} />
      )}
      <Footnote text={`${t('growth.notes.direction')} ${t('growth.notes.credit')}`} />
    </>
  );
}
