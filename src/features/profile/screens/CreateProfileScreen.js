import { useState } from 'react';
import { Button, Screen, SubmitBar, TabHeader } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { getGoogleDisplayName } from '../../auth/authApi';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { DeleteAccountButton } from '../components/DeleteAccountButton';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function CreateProfileScreen() {
  const { firebase } = useServices();
  const signOut = useSignOut();
  // An interrupted deletion leaves a revoked account with no profile, and can be finished here.
  const [isRevoked, setIsRevoked] = useState(false);
  // The screen stays until the profile's listener receives it.
  const [isSaved, setIsSaved] = useState(false);
  const { control, submit, isPending } = useProfileForm({
    displayName: getGoogleDisplayName(firebase),
    onSuccess: () => setIsSaved(true),
    onError: error => setIsRevoked(error.details?.variant === 'account-revoked'),
  });

  return (
    <Screen
      header={
        <TabHeader title="Welcome to Five Side" subtitle="How should your teammates see you?" />
      }
      footer={
        <SubmitBar
          offlineAction="create your profile"
          title="Let's play"

          isLoading={isPending || isSaved}
          onPress={submit}
        />
      }
    >
      <ProfileFields control={control} onSubmit={submit} />
      <Button title="Use another account" variant="link" isCompact onPress={signOut} />
      {isRevoked ? <DeleteAccountButton /> : null}
    </Screen>
  );
}
