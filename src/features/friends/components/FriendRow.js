import { formatCount } from '@five-side/functions/domain';
import { memo } from 'react';
import { Badge, GroupedRow, Icon } from '../../../components';
import { PlayerRow } from '../../profile/components/PlayerRow';
import { FriendshipButtons } from './FriendshipButtons';

const SUBTITLE_BY_STATUS = { incoming: 'Wants to be friends', outgoing: 'Request sent' };

function getSubtitle(status, matchesTogether) {
  return (
    SUBTITLE_BY_STATUS[status] ??
    (matchesTogether ? `${formatCount(matchesTogether, 'match', 'matches')} together` : undefined)
  );
}

/** `hasFriendBadge` marks a friend in a list that also holds other players. */
export const FriendRow = memo(function FriendRow({
  userId,
  status,
  matchesTogether,
  hasFriendBadge = false,
  isFirst,
  isLast,
  onSelect,
}) {
  const friendMark = hasFriendBadge ? (
    <Badge tone="success" icon="check" text="Friend" />
  ) : (
    <Icon name="dots-horizontal" size={22} color="textMuted" />
  );
  const isFriend = status === 'friend';
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <PlayerRow
        userId={userId}
        subtitle={getSubtitle(status, matchesTogether)}
        trailing={isFriend ? friendMark : null}
        action={isFriend ? null : <FriendshipButtons userId={userId} status={status} />}
        onPress={() => onSelect(userId)}
      />
    </GroupedRow>
  );
});
