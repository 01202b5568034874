import { formatCount } from '@five-side/functions/domain';
import { useState } from 'react';
import { Button, ConfirmDialog } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { unblockSlots } from '../managerApi';

/**
 * Unblocks `slots`, each `{ id, note, isPhoneBooking }`. It asks first when that would delete a
 * note or a phone booking. Other props go to the `Button`.
 */
export function UnblockButton({ slots, onUnblocked, ...buttonProps }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPhoneBooking = slots.some(slot => slot.isPhoneBooking);
  const needsConfirmation = hasPhoneBooking || slots.some(slot => slot.note);
  const slotCount = formatCount(slots.length, 'slot');
  const { mutate, isPending } = useMutation(unblockSlots, {
    successMessage: hasPhoneBooking ? 'Phone booking removed' : `${slotCount} unblocked`,
    onSuccess: onUnblocked,
  });

  function submit() {
    setIsConfirming(false);
    mutate({ slotIds: slots.map(slot => slot.id) });
  }

  return (
    <>
      <Button
        title="Unblock"
        variant="secondary"
        requiresConnection
        isLoading={isPending}
        onPress={needsConfirmation ? () => setIsConfirming(true) : submit}
        {...buttonProps}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={hasPhoneBooking ? 'Remove the phone booking?' : `Unblock ${slotCount}?`}
        message={
          hasPhoneBooking
            ? "Your note is deleted too, and the app can't tell the caller."
            : 'Your note is deleted too.'
        }
        confirmTitle={hasPhoneBooking ? 'Remove' : 'Unblock'}
        requiresConnection
        onConfirm={submit}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
