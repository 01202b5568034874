import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayCountSetterContext = createContext(null);

/** Counts the calling component as an open overlay of the nearest `OverlayHost`. */
export function useOverlayRegistration() {
  const setOverlayCount = useContext(OverlayCountSetterContext);
  useEffect(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);
}

/**
 * Draws sheets and dialogs above `children`, and meanwhile hides `children` from screen readers.
 * `aria-modal` is not enough: Android ignores it, and iOS applies it to sibling views only.
 */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountSetterContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountSetterContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
