import { useTranslation } from 'react-i18next';

import { sumNumbers } from '../../utils/sumNumbers';
import { joinWithDot } from '../../utils/text';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** States what the export will contain, above the button that opens the preview. */
export function ExportFooter({ parts, onPreview }) {
  const { t } = useTranslation();
  const entryCount = sumNumbers(parts.map((part) => part.entryIds.length));
  const photoCount = sumNumbers(parts.map((part) => part.photoCount));
  const summary = joinWithDot([
    t('diaryExport.entryCount', { count: entryCount }),
    photoCount > 0 && t('diary.photoCount', { count: photoCount }),
    parts.length > 1 && t('diaryExport.partCount', { partCount: parts.length }),
  ]);

  return (
    <>
      <AppText aria-live="polite" variant="labelStrong" align="center">
        {entryCount === 0 ? t('diaryExport.emptyRange') : summary}
      </AppText>
      <Button
        icon="book-open-page-variant-outline"
        label={t('diaryExport.preview')}
        disabled={entryCount === 0}
        onPress={onPreview}
      />
    </>
  );
}
