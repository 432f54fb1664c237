import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, WARNING_ACCENT } from '../../constants/theme';
import { usePdfDocument } from '../../hooks/usePdfDocument';
import { ErrorState } from '../ErrorState';
import { Notice } from '../Notice';
import { ScrollArea } from '../ScrollArea';
import { DocumentView } from './DocumentView';
import { PhotoProgress } from './PhotoProgress';
import { ShareControls } from './ShareControls';

/**
 * Loads a document once, shows it and shares it as a PDF. Change its `key` to load another.
 * `loadDocument({ signal, onProgress })` resolves to `{ html, fileName, missingPhotoCount? }`.
 */
export function PdfPreview({ loadDocument }) {
  const { t } = useTranslation();
  const { progress, pdfDocument, hasFailed, reloadDocument } = usePdfDocument(loadDocument);

  if (!pdfDocument) {
    return (
      <ScrollArea>
        {progress && <PhotoProgress {...progress} />}
        {hasFailed && <ErrorState title={t('pdfPreview.loadFailed')} onRetry={reloadDocument} />}
      </ScrollArea>
    );
  }

  return (
    <View style={styles.content}>
      {pdfDocument.missingPhotoCount > 0 && (
        <ScrollView alwaysBounceVertical={false} style={styles.notice}>
          <Notice
            icon="image-off-outline"
            accent={WARNING_ACCENT}
            message={t('pdfPreview.missingPhotos', { count: pdfDocument.missingPhotoCount })}
            actionLabel={t('common.retry')}
            onAction={reloadDocument}
          />
        </ScrollView>
      )}
      <DocumentView html={pdfDocument.html} />
      <ShareControls pdfDocument={pdfDocument} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  // With large text, the notice scrolls instead of pushing the button off a small screen.
  notice: { flexGrow: 0, maxHeight: '35%' },
});
