import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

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
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </RegisterOverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
