import { isRosterOpen } from '@five-side/functions/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../../components';
import { useUserId } from '../../auth/hooks/useUserId';
import { PlayerActionsSheet } from '../../moderation/components/PlayerActionsSheet';
import { PendingPlayers } from './PendingPlayers';
import { RemovePlayerDialog } from './RemovePlayerDialog';
import { RosterTree } from './RosterTree';

const TITLE_BY_STATE = {
  upcoming: "Who's playing",
  cancelled: 'Who had joined',
  played: 'Who played',
  closed: 'Who played',
};

export function Roster({ match, now }) {
  const isOrganiser = useUserId() === match.organiserId;
  const [selectedId, setSelectedId] = useState(null);
  const [removalId, setRemovalId] = useState(null);
  const isOpen = isRosterOpen(match, now);
  const canRemove = isOrganiser && isOpen && match.memberIds.includes(selectedId);
  const removeAction = {
    title: 'Remove from match',
    icon: 'account-remove-outline',
    isDestructive: true,
    requiresConnection: true,
    onPress: () => setRemovalId(selectedId),
  };

  return (
    <>
      <SectionHeader title={TITLE_BY_STATE[match.state]} />
      <View>
        <RosterTree match={match} onPlayerPress={setSelectedId} />
      </View>
      {isOpen ? <PendingPlayers match={match} onPlayerPress={setSelectedId} /> : null}
      {selectedId ? (
        <PlayerActionsSheet
          userId={selectedId}
          actions={canRemove ? [removeAction] : []}
          onClose={() => setSelectedId(null)}
        />
      ) : null}
      {removalId ? (
        <RemovePlayerDialog
          matchId={match.id}
          userId={removalId}
          onClose={() => setRemovalId(null)}
        />
      ) : null}
    </>
  );
}
