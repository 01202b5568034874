import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../theme';
import { useOverlayRegistration } from './OverlayHost';

/** The latest subscription runs first, so each overlay subscribes once and the top one closes. */
function useAndroidBackButton(onPress) {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** A notification or a link can open another screen, which the overlay would still cover. */
function useScreenBlur(onBlur) {
  // Undefined on the screens before the navigator, such as Create profile.
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
}

/**
 * The backdrop of sheets and dialogs. It is a portal rather than a native modal, because iOS cannot
 * present a share sheet or picker while a native modal is closing.
 */
export function Overlay({ onClose, style, children }) {
  const { colors } = useTheme();
  useOverlayRegistration();
  useAndroidBackButton(onClose);
  useScreenBlur(onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Animated.View
        aria-modal
        role="dialog"
        onAccessibilityEscape={() => onClose()}
        entering={FadeIn.duration(150)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'box-none' } });
