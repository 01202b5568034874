import {
  formatDateTime,
  formatRemainingCapacity,
  getRemainingCapacity,
  isRosterOpen,
} from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Celebration,
  EmptyState,
  Notice,
  QueryFallback,
  Screen,
  StackHeader,
} from '../../../components';
import { InviteLinkCard } from '../../invites/components/InviteLinkCard';
import { CandidateList } from '../components/CandidateList';
import { MatchLoader } from '../components/MatchLoader';
import { SendInvitationsBar } from '../components/SendInvitationsBar';
import { useInviteCandidates } from '../hooks/useInviteCandidates';
import { useInviteSelection } from '../hooks/useInviteSelection';

const TITLE = 'Invite players';

function InvitePicker({ match, isNewBooking }) {
  const navigation = useNavigation();
  const { candidates, queries } = useInviteCandidates(isNewBooking ? match.replayOfMatchId : null);
  const selection = useInviteSelection(match, candidates);

  function openMatch() {
    if (navigation.isFocused()) {
      // Replaces this screen when Match detail is not on the stack, as after a booking.
      navigation.popTo('MatchDetail', { matchId: match.id });
    }
  }

  if (!isRosterOpen(match, Date.now())) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <EmptyState
          icon="whistle-outline"
          title="Invitations are closed"
          message={
            match.state === 'cancelled'
              ? 'This match was cancelled.'
              : 'This match has already started.'
          }
        >
          <Button title="View match" onPress={openMatch} />
        </EmptyState>
      </Screen>
    );
  }

  const notice = isNewBooking ? (
    <Notice
      tone="success"
      icon="check-decagram"
      message={`Booked: ${formatDateTime(match.startsAt, match.timezone)}, ${match.pitchName}`}
    />
  ) : null;
  return (
    <>
      <Screen
        isScrollable={!candidates}
        header={
          <StackHeader
            title={TITLE}
            subtitle={formatRemainingCapacity(getRemainingCapacity(match))}
          />
        }
        footer={
          <SendInvitationsBar
            match={match}
            userIds={[...selection.selectedIds]}
            canSkip={isNewBooking}
            onDone={openMatch}
          />
        }
      >
        {candidates ? (
          <CandidateList
            candidates={candidates}
            selection={selection}
            notice={notice}
            linkCard={<InviteLinkCard matchId={match.id} />}
          />
        ) : (
          <>
            {notice}
            <QueryFallback queries={queries} />
          </>
        )}
      </Screen>
      {isNewBooking ? <Celebration /> : null}
    </>
  );
}

export function InvitePickerScreen({ route }) {
  const { matchId, isNewBooking = false } = route.params;
  return (
    <MatchLoader
      matchId={matchId}
      title={TITLE}
      component={InvitePicker}
      isNewBooking={isNewBooking}
    />
  );
}
