import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, RADII, SPACING } from '../theme';
import { Text } from './Text';

const DURATION_MS = 5000;
// Clears the tab bar and the action bar.
const BOTTOM_OFFSET = 92;

const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message)`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback(message => setSnackbar({ message }), []);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(() => setSnackbar(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <KeyboardStickyView style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        {snackbar ? (
          <Animated.View entering={FadeInDown.duration(180)} style={styles.snackbar}>
            <Text variant="label" color="background">
              {snackbar.message}
            </Text>
          </Animated.View>
        ) : null}
      </KeyboardStickyView>
    </SnackbarContext>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  anchor: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    pointerEvents: 'none',
  },
  snackbar: {
    padding: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
}));
