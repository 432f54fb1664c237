import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Overlay } from './Overlay';

/** A bottom sheet with `title` and a close button above `children`. */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  return (
    <Overlay label={title} onClose={onClose} layoutStyle={styles.layout} panelStyle={styles.panel}>
      <View style={[styles.content, { paddingBottom }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="headline" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" color="textMuted" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layout: { justifyContent: 'flex-end', marginBottom: 0 },
  panel: { borderTopLeftRadius: RADIUS.overlay, borderTopRightRadius: RADIUS.overlay },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
});
