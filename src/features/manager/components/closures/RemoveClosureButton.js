import { useState } from 'react';
import { Button, ConfirmDialog } from '../../../../components';
import { useMutation } from '../../../../hooks/useMutation';
import { removeClosure } from '../../managerApi';

export function RemoveClosureButton({ complexId, closureId, onRemoved }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation(removeClosure, {
    successMessage: 'Closure removed',
    onSuccess: onRemoved,
  });
  return (
    <>
      <Button title="Remove closure" variant="dangerLink" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Remove this closure?"
        message="Players can book these days again. Bookings that you cancelled stay cancelled."
        confirmTitle="Remove"
        requiresConnection
        isPending={isPending}
        onConfirm={() => mutate({ complexId, closureId })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
