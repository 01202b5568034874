import { canEditTeams, isRosterOpen } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionSheet, IconButton } from '../../../components';
import { useUserId } from '../../auth/hooks/useUserId';
import { CancelMatchDialog } from '../../booking/components/CancelMatchDialog';
import { useOrganiserActions } from '../hooks/useOrganiserActions';
import { useShareRoster } from '../hooks/useShareRoster';
import { HandoverSheet } from './HandoverSheet';
import { LeaveMatchDialog } from './LeaveMatchDialog';
import { ScoreSheet } from './ScoreSheet';

/** The header button of a joined player, with the menu and what it opens. */
export function MatchMenu({ match, now }) {
  const navigation = useNavigation();
  const isOrganiser = useUserId() === match.organiserId;
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const shareRoster = useShareRoster(match);
  const { toolActions, cancelActions } = useOrganiserActions({
    match,
    now,
    openOverlay: setOverlay,
  });

  const shareAction = {
    title: 'Share roster',
    icon: 'share-variant-outline',
    onPress: shareRoster,
  };
  const teamsAction = canEditTeams(match) && {
    title: match.teams ? 'Change teams' : 'Draw teams',
    icon: 'tshirt-crew-outline',
    onPress: () => navigation.navigate('Teams', { matchId: match.id }),
  };
  const leaveAction = isRosterOpen(match, now) && {
    title: 'Leave match',
    icon: 'exit-run',
    isDestructive: true,
    requiresConnection: true,
    onPress: () => setOverlay('leave'),
  };
  const actions = isOrganiser
    ? [teamsAction, ...toolActions, shareAction, ...cancelActions]
    : [shareAction, leaveAction];

  return (
    <>
      <IconButton icon="dots-horizontal" label="Match options" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' ? (
        <ActionSheet title="Match options" actions={actions} onClose={closeOverlay} />
      ) : null}
      {overlay === 'handover' ? <HandoverSheet match={match} onClose={closeOverlay} /> : null}
      {overlay === 'score' ? <ScoreSheet match={match} onClose={closeOverlay} /> : null}
      {overlay === 'leave' ? <LeaveMatchDialog match={match} onClose={closeOverlay} /> : null}
      {overlay === 'cancel' ? <CancelMatchDialog match={match} onClose={closeOverlay} /> : null}
    </>
  );
}
