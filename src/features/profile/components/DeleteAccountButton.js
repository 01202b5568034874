import { useState } from 'react';
import { Button } from '../../../components';
import { getErrorMessage } from '../../../errors/getErrorMessage';
import { useMutation } from '../../../hooks/useMutation';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { deleteAccount } from '../accountDeletionApi';
import { DeleteAccountDialog } from './DeleteAccountDialog';

const INTERRUPTED_MESSAGE = "We couldn't finish deleting your account. Try again to complete it.";

export function DeleteAccountButton() {
  const signOut = useSignOut();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const { mutate, isPending } = useMutation(deleteAccount, {
    successMessage: 'Your account has been deleted.',
    onSuccess: signOut,
    onError: error => {
      setErrorMessage(getErrorMessage(error, INTERRUPTED_MESSAGE));
      // The dialog may have been closed while the call ran.
      setIsDialogOpen(true);
      return true;
    },
  });

  return (
    <>
      <Button
        title="Delete account"
        variant="dangerLink"
        isLoading={isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen ? (
        <DeleteAccountDialog
          isPending={isPending}
          errorMessage={errorMessage}
          onConfirm={() => mutate()}
          onClose={() => setIsDialogOpen(false)}
        />
      ) : null}
    </>
  );
}
