import { getRosterStatus, isPlayedOrClosed, isRosterOpen } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { ActionBar, Button, Column } from '../../../components';
import { useUserId } from '../../auth/hooks/useUserId';
import { useReplay } from '../../booking/hooks/useReplay';
import { useInviteLink } from '../../invites/hooks/useInviteLink';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { InvitationActions } from './InvitationActions';

function BringFriendsBar({ matchId }) {
  const navigation = useNavigation();
  const { shareLink, isPending } = useInviteLink(matchId);
  return (
    <ActionBar offlineAction="invite players">
      <Button
        title="Link"
        label="Share match link"
        icon="link-variant"
        variant="secondary"
        requiresConnection
        isLoading={isPending}
        onPress={shareLink}
      />
      <Column isFlexible>
        <Button
          title="Bring friends"
          icon="account-plus"
          requiresConnection
          onPress={() => navigation.navigate('InvitePicker', { matchId })}
        />
      </Column>
    </ActionBar>
  );
}

function ReplayBar({ match }) {
  const { startReplay, isPending } = useReplay();
  return (
    <ActionBar offlineAction="replay">
      <Column isFlexible>
        <Button
          title="Replay"
          icon="replay"
          requiresConnection
          isLoading={isPending}
          onPress={() => startReplay(match)}
        />
      </Column>
    </ActionBar>
  );
}

/** The main action for the player's status and the match's state, if there is one. */
export function MatchActionBar({ match, now }) {
  const status = getRosterStatus(match, useUserId());
  const closeScreen = useCloseScreen();

  if (status === 'joined' && isPlayedOrClosed(match)) {
    return <ReplayBar match={match} />;
  }
  if (!status || !isRosterOpen(match, now)) {
    return null;
  }
  return status === 'joined' ? (
    <BringFriendsBar matchId={match.id} />
  ) : (
    <ActionBar>
      <Column isFlexible>
        <InvitationActions match={match} onExit={closeScreen} />
      </Column>
    </ActionBar>
  );
}
