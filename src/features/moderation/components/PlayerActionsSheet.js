import { useState } from 'react';
import { ActionSheet } from '../../../components';
import { RemoveFriendDialog } from '../../friends/components/RemoveFriendDialog';
import { PlayerAvatar } from '../../profile/components/PlayerAvatar';
import { useProfile } from '../../profile/hooks/useProfiles';
import { usePlayerActions } from '../hooks/usePlayerActions';
import { BlockPlayerDialog } from './BlockPlayerDialog';

/**
 * The menu of a player or of their `message`. Mount it while it is open. `actions` are extra
 * `ActionSheet` actions, listed first.
 */
export function PlayerActionsSheet({ userId, message, actions = [], onClose }) {
  const { displayName, isDeleted } = useProfile(userId);
  const [dialog, setDialog] = useState(null);
  const playerActions = usePlayerActions({
    userId,
    message,
    onRemoveFriend: () => setDialog('removeFriend'),
    onBlock: () => setDialog('block'),
  });

  if (dialog === 'removeFriend') {
    return <RemoveFriendDialog userId={userId} onClose={onClose} />;
  }
  if (dialog === 'block') {
    return <BlockPlayerDialog userId={userId} onClose={onClose} />;
  }
  return (
    <ActionSheet
      title={displayName}
      subtitle={isDeleted ? 'This account no longer exists.' : undefined}
      leading={<PlayerAvatar userId={userId} />}
      actions={[...actions, ...playerActions]}
      onClose={onClose}
    />
  );
}
