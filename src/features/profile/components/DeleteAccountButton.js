import { useState } from 'react';
import { Button } from '../../../components';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function DeleteAccountButton() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button title="Delete account" variant="dangerLink" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen ? <DeleteAccountDialog onClose={() => setIsDialogOpen(false)} /> : null}
    </>
  );
}
