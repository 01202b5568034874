import { useState } from 'react';
import { ActionBar, Button, Column, Screen, TabHeader } from '../../../components';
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
  const { control, submit, isPending, isSaved } = useProfileForm({
    displayName: getGoogleDisplayName(firebase),
    onError: error => setIsRevoked(error.details?.variant === 'account-revoked'),
  });

  return (
    <Screen
      header={
        <TabHeader title="Welcome to Five Side" subtitle="How should your teammates see you?" />
      }
      footer={
        <ActionBar offlineAction="create your profile">
          <Column isFlexible>
            <Button
              title="Let's play"
              requiresConnection
              isLoading={isPending || isSaved}
              onPress={submit}
            />
          </Column>
        </ActionBar>
      }
    >
      <ProfileFields control={control} onSubmit={submit} />
      <Button title="Use another account" variant="link" isCompact onPress={signOut} />
      {isRevoked ? <DeleteAccountButton /> : null}
    </Screen>
  );
}
