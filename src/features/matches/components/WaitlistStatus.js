import { useState } from 'react';
import { Button, Column, ConfirmDialog, ListRow, OfflineHint } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { leaveMatch } from '../matchesApi';

export function WaitlistStatus({ matchId, position, onExit }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation(leaveMatch, {
    successMessage: "You've left the waiting list",
    onSuccess: onExit,
  });
  return (
    <Column gap="sm">
      <ListRow
        icon="timer-sand"
        tone="info"
        title={position === 1 ? "You're first in line" : `You're number ${position} in line`}
        subtitle="You'll be added automatically if a place opens."
      />
      <Button
        title="Leave waiting list"
        variant="secondary"
        isCompact
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      <OfflineHint action="leave the list" />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Leave the waiting list?"
        message="You lose your position, and you'd need a new invitation to come back."
        confirmTitle="Leave"
        cancelTitle="Keep waiting"
        requiresConnection
        isPending={isPending}
        onConfirm={() => mutate({ matchId })}
        onClose={() => setIsConfirming(false)}
      />
    </Column>
  );
}
