import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { SPACING } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A title and subtitle after `icon` or `leading`. `trailing` is decoration inside the pressable
 * area; `action` is a separate control beside it. Large text hides `icon` and moves `action`
 * under the text. Other props go to the `Touchable`.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  hasChevron = false,
  titleColor,
  onPress,
  style,
  ...touchableProps
}) {
  const hasLargeText = useHasLargeText();
  const iconTile = icon && !hasLargeText ? <IconTile icon={icon} tone={tone} /> : null;
  const isStacked = hasLargeText && Boolean(action);
  const contentStyle = [styles.content, isStacked && styles.fullWidth];
  const content = (
    <>
      {leading ?? iconTile}
      <Column isFlexible>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron ? <Icon name="chevron-right" size={22} color="textMuted" /> : null}
    </>
  );
  return (
    <Row gap="sm" canWrap={isStacked} style={[isStacked && styles.stacked, style]}>
      {onPress ? (
        <Touchable
          label={title}
          accessibilityHint={subtitle || undefined}
          onPress={() => onPress()}
          style={contentStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  fullWidth: { minWidth: '100%' },
  stacked: { justifyContent: 'flex-end', paddingBottom: SPACING.sm },
});
