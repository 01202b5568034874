import { formatCount } from '@five-side/functions/domain';
import { useState } from 'react';
import { Button, ConfirmDialog } from '../../../components';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { useUnsentMessageCount } from '../../chat/hooks/useUnsentMessageCount';

export function SignOutButton() {
  const signOut = useSignOut();
  const unsentCount = useUnsentMessageCount();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  return (
    <>
      <Button
        title="Sign out"
        icon="logout"
        variant="secondary"
        onPress={unsentCount > 0 ? () => setIsWarningOpen(true) : signOut}
      />
      <ConfirmDialog
        isVisible={isWarningOpen}
        title="Sign out with unsent messages?"
        message={`${formatCount(unsentCount, 'chat message')} will be deleted from this phone and never sent.`}
        confirmTitle="Sign out anyway"
        cancelTitle="Stay signed in"
        onConfirm={signOut}
        onClose={() => setIsWarningOpen(false)}
      />
    </>
  );
}
