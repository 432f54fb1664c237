import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useFontScale } from '../../hooks/useFontScale';
import { addPreviewStyles } from '../../pdf/renderDocument';
import { Card } from '../Card';

/** Shows the `html` that will be printed, in the app's theme and the system's text size. */
export function DocumentView({ html }) {
  const { t } = useTranslation();
  const { HtmlPreview } = useServices();
  const { colorScheme } = useTheme();
  const fontScale = useFontScale();
  const previewHtml = useMemo(
    () => addPreviewStyles(html, { colorScheme, fontScale }),
    [colorScheme, fontScale, html],
  );

  return (
    <Card style={styles.card}>
      <HtmlPreview
        html={previewHtml}
        accessibilityLabel={t('pdfPreview.documentLabel')}
        style={styles.preview}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  preview: { borderRadius: RADIUS.card },
});
