import { StyleSheet } from 'react-native';
import { Icon, Text } from '../../../components';

const ICON_BY_STATUS = { pending: 'clock-outline', failed: 'alert-circle-outline' };

/** Shows "Ines Moreau · 17:42" or, without `senderName`, only `detail`. */
export function MessageCaption({ senderName, detail, status, isOwn }) {
  const color = status === 'failed' ? 'danger' : 'textMuted';
  const icon = ICON_BY_STATUS[status];
  return (
    <Text variant="caption" color="textMuted" style={styles.caption}>
      {senderName ? (
        <>
          <Text variant={isOwn ? 'caption' : 'captionStrong'} color={isOwn ? 'textMuted' : 'text'}>
            {senderName}
          </Text>
          {' · '}
        </>
      ) : null}
      {icon ? (
        <>
          <Icon name={icon} size={12} color={color} />{' '}
        </>
      ) : null}
      <Text variant="caption" color={color}>
        {detail}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { maxWidth: '100%', paddingHorizontal: 6 } });
