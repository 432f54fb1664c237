import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';

import { MOTION_DURATION_MS, SPACING } from '../../constants/theme';
import { RegisterOverlayContext } from '../../context/OverlayContext';
import { useTheme } from '../../context/ThemeContext';
import { useDismissKeyboard } from '../../hooks/useDismissKeyboard';
import { useEntranceAnimation } from '../../hooks/useEntranceAnimation';

const MAX_HEIGHT_RATIO = 0.86;

function OverlayPanel({ label, onClose, layoutStyle, panelStyle, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const registerOverlay = useContext(RegisterOverlayContext);
  const overlayId = useId();
  const progress = useEntranceAnimation(MOTION_DURATION_MS);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SPACING.xl, 0] });

  useDismissKeyboard();
  useEffect(() => registerOverlay(), [registerOverlay]);

  return (
    <Portal>
      {/* The host renders all open overlays as one array. */}
      <Animated.View key={overlayId} style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={t('common.dismiss')}
          style={layoutStyle}
          contentContainerStyle={styles.container}
        >
          <Animated.View
            role="dialog"
            aria-label={label}
            style={[
              styles.panel,
              { maxHeight, backgroundColor: colors.surface, transform: [{ translateY }] },
              panelStyle,
            ]}
          >
            <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
            {footer}
          </Animated.View>
        </Modal>
      </Animated.View>
    </Portal>
  );
}

/**
 * A modal panel that is open while mounted. The backdrop and Android's back button call `onClose`.
 * `children` scroll above `footer`. Both render in a portal: use navigation and snackbar hooks in
 * the component that mounts it.
 */
export function Overlay(props) {
  // A tapped reminder can open another screen while the overlay's own screen stays mounted.
  return useIsFocused() ? <OverlayPanel {...props} /> : null;
}

const styles = StyleSheet.create({
  container: { shadowColor: 'transparent' },
  panel: { overflow: 'hidden' },
});
