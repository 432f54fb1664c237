import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { Overlay } from './Overlay';

export function Dialog({ label, onClose, children }) {
  return (
    <Overlay label={label} onClose={onClose} layoutStyle={styles.layout} panelStyle={styles.panel}>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layout: { paddingHorizontal: SPACING.xl },
  panel: { borderRadius: RADIUS.overlay },
});
