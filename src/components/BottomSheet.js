import { ScrollView } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, RADII, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/**
 * Children render in a portal, a frame after their parent, so a text field in a sheet must keep its
 * value in a component inside the sheet (`FormTextField` does).
 */
export function BottomSheet({ isVisible = true, title, subtitle, leading, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay onClose={onClose} style={[styles.overlay, { paddingTop: insets.top + SPACING.lg }]}>
      <Animated.View entering={SlideInDown.duration(220)} style={styles.sheet}>
        <Row style={styles.header}>
          {leading}
          <Column isFlexible>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
          </Column>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { padding: SPACING.gutter, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
}));
