import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components';
import { SIZES, SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { PlayerAvatar } from '../../profile/components/PlayerAvatar';
import { useProfile } from '../../profile/hooks/useProfiles';
import { MessageBubble } from './MessageBubble';
import { MessageCaption } from './MessageCaption';

const STATUS_TEXTS = { pending: 'pending', failed: 'Not sent' };

/** Takes the fields of a row from `getChatRows`. */
export const MessageRow = memo(function MessageRow({
  clientId,
  senderId,
  body,
  status,
  time,
  dayLabel,
  isRunStart,
  isRunEnd,
  hasCaption,
  onSelect,
}) {
  const isOwn = useUserId() === senderId;
  const { displayName } = useProfile(senderId);
  const senderName = isOwn ? 'You' : displayName;
  const detail = STATUS_TEXTS[status] ?? time;

  return (
    <View testID="messageRow" style={isRunStart ? styles.runStart : styles.runContinuation}>
      {dayLabel ? <Badge text={dayLabel} tone="neutral" style={styles.day} /> : null}
      <View style={styles.line}>
        <View style={styles.avatar}>
          {isRunEnd && !isOwn ? <PlayerAvatar userId={senderId} size={SIZES.avatarSmall} /> : null}
        </View>
        <View style={[styles.message, isOwn ? styles.own : styles.received]}>
          {hasCaption ? (
            <MessageCaption
              senderName={isRunStart ? senderName : null}
              detail={detail}
              status={status}
              isOwn={isOwn}
            />
          ) : null}
          <MessageBubble
            label={`${senderName}, ${detail}: ${body}`}
            body={body}
            status={status}
            isOwn={isOwn}
            onSelect={() => onSelect(clientId)}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  runStart: { paddingTop: SPACING.md },
  runContinuation: { paddingTop: SPACING.xs },
  day: { alignSelf: 'center', marginBottom: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  avatar: { width: SIZES.avatarSmall },
  message: { flex: 1, gap: 3 },
  own: { alignItems: 'flex-end', paddingLeft: SPACING.sm },
  received: { alignItems: 'flex-start', paddingRight: SPACING.xxxl },
});
