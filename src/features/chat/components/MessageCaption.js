import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components';

const ICON_BY_STATUS = { pending: 'clock-outline', failed: 'alert-circle-outline' };

/** Shows "Ines Moreau · 17:42" or, without `senderName`, only `detail`. */
export function MessageCaption({ senderName, detail, status, isOwn }) {
  const color = status === 'failed' ? 'danger' : 'textMuted';
  return (
    <Row gap="xs" style={styles.caption}>
      {senderName ? (
        <>
          <Text
            variant={isOwn ? 'caption' : 'captionStrong'}
            color={isOwn ? 'textMuted' : 'text'}
            style={styles.name}
          >
            {senderName}
          </Text>
          <Text aria-hidden variant="caption" color="textMuted">
            ·
          </Text>
        </>
      ) : null}
      {ICON_BY_STATUS[status] ? (
        <Icon name={ICON_BY_STATUS[status]} size={13} color={color} />
      ) : null}
      <Text variant="caption" color={color}>
        {detail}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: '100%', paddingHorizontal: 6 },
  name: { flexShrink: 1 },
});
