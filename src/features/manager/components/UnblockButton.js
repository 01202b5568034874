import { formatCount } from '@five-side/functions/domain';
import { Button } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { unblockSlots } from '../managerApi';

/** Other props go to the `Button`. */
export function UnblockButton({
  slotIds,
  successMessage = `${formatCount(slotIds.length, 'slot')} unblocked`,
  onUnblocked,
  ...buttonProps
}) {
  const { mutate, isPending } = useMutation(unblockSlots, {
    successMessage,
    onSuccess: onUnblocked,
  });
  return (
    <Button
      title="Unblock"
      variant="secondary"
      requiresConnection
      isLoading={isPending}
      onPress={() => mutate({ slotIds })}
      {...buttonProps}
    />
  );
}
