import { isMatchFull } from '@five-side/functions/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, ListRow, OfflineHint, Row } from '../../../components';
import { getErrorReason } from '../../../errors/getErrorMessage';
import { useMutation } from '../../../hooks/useMutation';
import { useUserId } from '../../auth/hooks/useUserId';
import { useNotificationPrompt } from '../../notifications/hooks/useNotificationPrompt';
import { joinWaitlist, respondToInvitation } from '../matchesApi';
import { WaitlistStatus } from './WaitlistStatus';

/**
 * Accept and Decline, the offer of the waiting list after "Match full", or the player's position on
 * that list. `onExit` runs once they have declined or left it.
 */
export function InvitationActions({ match, isCompact = false, onExit }) {
  const position = match.waitlistIds.indexOf(useUserId()) + 1;
  const [wasRejectedAsFull, setWasRejectedAsFull] = useState(false);
  const promptForNotifications = useNotificationPrompt();
  const acceptance = useMutation(respondToInvitation, {
    successMessage: "You're in. See you on the pitch.",
    onSuccess: () => promptForNotifications(),
    onError: error => {
      const isFull = getErrorReason(error) === 'match-full';
      setWasRejectedAsFull(isFull);
      return isFull;
    },
  });
  const decline = useMutation(respondToInvitation, {
    successMessage: 'Invitation declined',
    onSuccess: onExit,
  });
  const queueing = useMutation(joinWaitlist, { onSuccess: () => promptForNotifications() });

  if (position > 0) {
    return <WaitlistStatus matchId={match.id} position={position} onExit={onExit} />;
  }
  const offersWaitlist = wasRejectedAsFull && isMatchFull(match);
  const isJoining = acceptance.isPending || queueing.isPending;
  const matchId = match.id;

  return (
    <Column gap="sm" aria-live="polite">
      {offersWaitlist ? (
        <ListRow
          icon="account-group"
          tone="warning"
          title="Match full"
          subtitle="Join the waiting list and you'll be added automatically if a place opens."
        />
      ) : null}
      <Row gap="sm" canWrap>
        <Button
          title="Decline"
          variant="secondary"
          isCompact={isCompact}
          requiresConnection
          isDisabled={isJoining}
          isLoading={decline.isPending}
          onPress={() => decline.mutate({ matchId, isAccepted: false })}
          style={styles.secondary}
        />
        <Button
          title={offersWaitlist ? 'Join waiting list' : 'Accept'}
          isCompact={isCompact}
          requiresConnection
          isDisabled={decline.isPending}
          isLoading={isJoining}
          onPress={() =>
            offersWaitlist
              ? queueing.mutate({ matchId })
              : acceptance.mutate({ matchId, isAccepted: true })
          }
          style={styles.primary}
        />
      </Row>
      <OfflineHint action="answer" />
    </Column>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 4 } });
