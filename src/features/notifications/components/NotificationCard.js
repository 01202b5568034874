import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, IconTile, Row, Text } from '../../../components';
import { SPACING } from '../../../theme';
import { useProfile } from '../../profile/hooks/useProfiles';
import { describeNotification } from '../describeNotification';

export const NotificationCard = memo(function NotificationCard({
  notification,
  isNew,
  age,
  onPress,
}) {
  const actor = useProfile(notification.actorId);
  const { icon, title, body } = describeNotification(notification, actor?.displayName);
  return (
    <Card
      label={[isNew && 'New', title, body, age].filter(Boolean).join(', ')}
      isHighlighted={isNew}
      onPress={() => onPress(notification)}
      style={styles.card}
    >
      <Row style={styles.content}>
        <IconTile icon={icon} tone={isNew ? 'solid' : 'neutral'} />
        <Column isFlexible style={styles.text}>
          <Text variant="rowTitle">{title}</Text>
          {body ? <Text color="textMuted">{body}</Text> : null}
          <Text
            variant={isNew ? 'captionStrong' : 'caption'}
            color={isNew ? 'accentText' : 'textMuted'}
          >
            {isNew ? `New · ${age}` : age}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  content: { alignItems: 'flex-start' },
  text: { gap: 2 },
});
