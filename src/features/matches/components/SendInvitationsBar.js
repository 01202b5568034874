import { formatCount, getRemainingInvitationCount, LIMITS } from '@five-side/functions/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionBar, Button, Column, Row, Text } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { AvatarStack } from '../../profile/components/AvatarStack';
import { invitePlayers } from '../matchesApi';

// Below this width, at the default text size, the button needs the whole bar.
const MIN_WIDTH_FOR_AVATARS = 360;

/** With nobody ticked, the button skips if `canSkip` is true. `onDone` follows a send or a skip. */
export function SendInvitationsBar({ match, userIds, canSkip, onDone }) {
  const { mutate, isPending } = useMutation(invitePlayers, {
    successMessage: userIds.length === 1 ? 'Invitation sent' : 'Invitations sent',
    onSuccess: onDone,
  });
  const excessCount = userIds.length - getRemainingInvitationCount(match);
  const hasSelection = userIds.length > 0;
  const { width, fontScale } = useWindowDimensions();
  const showsAvatars = hasSelection && width >= MIN_WIDTH_FOR_AVATARS * fontScale;

  if (canSkip && !hasSelection && !isPending) {
    return (
      <ActionBar>
        <Button title="Skip for now" variant="secondary" onPress={onDone} style={styles.button} />
      </ActionBar>
    );
  }
  return (
    <ActionBar offlineAction="send invitations">
      <Column gap="sm" isFlexible>
        {excessCount > 0 ? (
          <Text variant="caption" color="danger" align="center" aria-live="polite">
            {`A match can have ${LIMITS.maxOpenInvitations} unanswered invitations. Untick ${formatCount(excessCount, 'player')}.`}
          </Text>
        ) : null}
        <Row>
          {showsAvatars ? <AvatarStack userIds={userIds} /> : null}
          <Button
            title={
              hasSelection
                ? `Send ${formatCount(userIds.length, 'invitation')}`
                : 'Tick players to invite'
            }
            requiresConnection
            isDisabled={!hasSelection || excessCount > 0}
            isLoading={isPending}
            onPress={() => mutate({ matchId: match.id, userIds })}
            style={styles.button}
          />
        </Row>
      </Column>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
