import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../store/connectivitySlice';
import { SPACING, useTheme } from '../theme';
import { OfflineBanner } from './OfflineBanner';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});

/** Spread on a `FlatList` in a `Screen` with `isScrollable={false}` for the same gutters and gaps. */
export const LIST_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
};

/**
 * Owns the safe areas, the offline banner and the keyboard. `header` and `footer` stay in place
 * while `children` scroll. With `isScrollable={false}` the children fill the space, unpadded.
 * `extendsUnderStatusBar` leaves the top inset to the screen's own artwork, except under the banner.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  extendsUnderStatusBar = false,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: extendsUnderStatusBar && !isOffline ? 0 : insets.top,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      <OfflineBanner />
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          // Clears the footer and the error message under the focused field.
          bottomOffset={footerHeight + 56}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          style={styles.fill}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
