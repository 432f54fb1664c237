import { useTranslation } from 'react-i18next';

import { sumNumbers } from '../../utils/sumNumbers';
import { joinWithDot } from '../../utils/text';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { LiveRegion } from '../LiveRegion';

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
  const message = entryCount === 0 ? t('diaryExport.emptyRange') : summary;

  return (
    <>
      <LiveRegion message={message}>
        <AppText variant="labelStrong" align="center">
          {message}
        </AppText>
      </LiveRegion>
      <Button
        icon="book-open-page-variant-outline"
        label={t('diaryExport.preview')}
        disabled={entryCount === 0}
        onPress={onPreview}
      />
    </>
  );
}
