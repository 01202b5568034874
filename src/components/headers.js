import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />;
}

/** The header of a pushed screen. `action` is an optional `IconButton`. */
export function StackHeader({ title, subtitle, action }) {
  return (
    <Row gap="sm" style={styles.header}>
      <BackButton />
      <Column isFlexible>
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

/** The header of a tab. */
export function TabHeader({ title, subtitle, action }) {
  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="textMuted" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  action: { minWidth: SIZES.touchTarget },
});
