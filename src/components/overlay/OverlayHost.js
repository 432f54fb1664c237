import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { RegisterOverlayContext } from '../../context/OverlayContext';

/** Renders overlays above `children`, which are hidden from screen readers while one is open. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);

  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <RegisterOverlayContext value={registerOverlay}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </RegisterOverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
