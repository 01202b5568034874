import { ConfirmDialog } from '../../../components';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useMutation } from '../../../hooks/useMutation';
import { leaveMatch } from '../matchesApi';

export function LeaveMatchDialog({ match, onClose }) {
  const closeScreen = useCloseScreen();
  const { mutate, isPending } = useMutation(leaveMatch, {
    successMessage: "You've left the match",
    onSuccess: closeScreen,
  });
  const consequence =
    match.waitlistIds.length > 0
      ? 'Your place goes to the first player on the waiting list'
      : 'Your place opens up';
  return (
    <ConfirmDialog
      title="Leave this match?"
      message={`${consequence} and you lose access to the chat. Anyone you brought stays in.`}
      confirmTitle="Leave"
      cancelTitle="Stay in"
      requiresConnection
      isPending={isPending}
      onConfirm={() => mutate({ matchId: match.id })}
      onClose={onClose}
    />
  );
}
