import { useTranslation } from 'react-i18next';

import { isTimelineCorrected } from '../../domain/correctedAge';
import { Notice } from '../Notice';

/** Explains corrected age if the child's timeline uses it on `date`. */
export function CorrectedAgeNotice({ child, date }) {
  const { t } = useTranslation();

  if (!isTimelineCorrected(child, date)) {
    return null;
  }
  return (
    <Notice icon="calendar-heart" message={t('timeline.correctedAgeNote', { name: child.name })} />
  );
}
