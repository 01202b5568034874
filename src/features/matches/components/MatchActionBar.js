import {
  getRosterStatus,
  hasResults,
  isPlayedOrClosed,
  isRosterOpen,
} from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActionBar, Button, Column, Row } from '../../../components';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useUserId } from '../../auth/hooks/useUserId';
import { ReplayButton } from '../../awards/components/ReplayButton';
import { useInviteLink } from '../../invites/hooks/useInviteLink';
import { InvitationActions } from './InvitationActions';

function BringFriendsBar({ matchId }) {
  const navigation = useNavigation();
  const { shareLink, isPending } = useInviteLink(matchId);
  return (
    <ActionBar offlineAction="invite players">
      <Row gap="sm" canWrap style={styles.row}>
        <Button
          title="Link"
          label="Share match link"
          icon="link-variant"
          variant="secondary"
          requiresConnection
          isLoading={isPending}
          onPress={shareLink}
          style={styles.secondary}
        />
        <Button
          title="Bring friends"
          icon="account-plus"
          requiresConnection
          onPress={() => navigation.navigate('InvitePicker', { matchId })}
          style={styles.primary}
        />
      </Row>
    </ActionBar>
  );
}

function ReplayBar({ match }) {
  return (
    <ActionBar offlineAction="replay">
      <Column isFlexible>
        <ReplayButton
          match={match}
          label="Replay"
          variant={hasResults(match) ? 'primary' : 'secondary'}
        />
      </Column>
    </ActionBar>
  );
}

function RebookBar({ complexId }) {
  const navigation = useNavigation();
  return (
    <ActionBar>
      <Column isFlexible>
        <Button
          title="Pick another slot"
          onPress={() => navigation.navigate('ComplexDetail', { complexId })}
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
  if (status === 'joined' && match.state === 'cancelled') {
    return <RebookBar complexId={match.complexId} />;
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

const styles = StyleSheet.create({
  row: { flex: 1 },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 12 },
});
