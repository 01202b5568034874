import { getFirstName } from '@five-side/functions/domain';
import { Badge } from '../../../components';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useUserId } from '../../auth/hooks/useUserId';
import { PlayerRow } from '../../profile/components/PlayerRow';
import { useProfile } from '../../profile/hooks/useProfiles';

function getInviterName(inviter, ownId) {
  if (inviter.id === ownId) {
    return 'you';
  }
  return inviter.isDeleted ? 'a deleted player' : getFirstName(inviter.displayName);
}

/** `inviterPrefix` goes before the inviter's name, and `badge` holds the props of a `Badge`. */
export function RosterRow({ userId, inviterId, inviterPrefix, badge, onPress, style }) {
  const ownId = useUserId();
  const { isDeleted } = useProfile(userId);
  const inviter = useProfile(inviterId);
  const showsBadge = !useHasLargeText() && Boolean(badge);
  const details = [
    userId === ownId && 'You',
    inviter && !inviter.isLoading && `${inviterPrefix} ${getInviterName(inviter, ownId)}`,
  ];
  return (
    <PlayerRow
      userId={userId}
      subtitle={[...details, !showsBadge && badge?.text].filter(Boolean).join(' · ')}
      trailing={showsBadge ? <Badge {...badge} /> : null}
      accessibilityHint={[...details, badge?.text].filter(Boolean).join(', ')}
      onPress={userId === ownId || isDeleted ? undefined : () => onPress(userId)}
      style={style}
    />
  );
}
