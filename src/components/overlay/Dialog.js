import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { Overlay } from './Overlay';

/** An Overlay in the centre of the screen. */
export function Dialog(overlayProps) {
  return <Overlay layoutStyle={styles.layout} panelStyle={styles.panel} {...overlayProps} />;
}

const styles = StyleSheet.create({
  layout: { paddingHorizontal: SPACING.xl },
  panel: { borderRadius: RADIUS.overlay },
});
