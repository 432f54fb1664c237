import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useSharePdf } from '../../hooks/useSharePdf';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';

/** There is no success message, because the share sheet does not report whether it was dismissed. */
export function ShareControls({ pdfDocument }) {
  const { t } = useTranslation();
  const { status, sharePdf, cancelPrinting } = useSharePdf(pdfDocument);
  const buttonPropsByStatus = {
    idle: { label: t('pdfPreview.share'), icon: 'export-variant' },
    printing: { label: t('pdfPreview.printing'), isBusy: true },
    sharing: { label: t('pdfPreview.share'), isBusy: true },
    failed: { label: t('common.retry'), icon: 'refresh' },
  };

  return (
    <View style={styles.controls}>
      {status === 'failed' && <ErrorText message={t('pdfPreview.shareFailed')} />}
      {status === 'printing' && (
        <Button variant="text" label={t('common.cancel')} onPress={cancelPrinting} />
      )}
      <Button {...buttonPropsByStatus[status]} onPress={sharePdf} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
});
