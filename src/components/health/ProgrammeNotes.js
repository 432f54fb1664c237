import { useTranslation } from 'react-i18next';

import { Footnote } from '../Footnote';

export function ProgrammeNotes({ child }) {
  const { t } = useTranslation();

  return (
    <>
      {child.expectedBirthDate !== null && <Footnote text={t('health.pretermNote')} />}
      <Footnote text={t('health.programmeNote')} />
    </>
  );
}
