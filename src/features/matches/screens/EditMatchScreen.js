import { getMinimumCapacity, updateMatchSchema } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  ActionBar,
  Button,
  Column,
  DiscardChangesGuard,
  FormTextField,
  Notice,
  Screen,
  StackHeader,
} from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { MaxPlayersField } from '../../booking/components/MaxPlayersField';
import { MatchLoader } from '../components/MatchLoader';
import { updateMatch } from '../matchesApi';

const TITLE = 'Edit match';

function EditMatch({ match }) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(updateMatchSchema),
    defaultValues: { matchId: match.id, title: match.title ?? '', maxPlayers: match.maxPlayers },
  });
  const { mutate, isPending } = useMutation(updateMatch, {
    successMessage: 'Match updated',
    onSuccess: () => setIsSaved(true),
  });

  // Leaves after the render in which the guard is released.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<StackHeader title={TITLE} />}
      footer={
        <ActionBar offlineAction="save">
          <Column isFlexible>
            <Button
              title="Save changes"
              requiresConnection
              isLoading={isPending}
              onPress={handleSubmit(mutate)}
            />
          </Column>
        </ActionBar>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Match title"
        placeholder="Optional"
        enterKeyHint="done"
      />
      <MaxPlayersField
        control={control}
        price={match.price}
        currency={match.currency}
        minPlayers={getMinimumCapacity(match)}
      />
      {match.waitlistIds.length > 0 ? (
        <Notice message="New places go to the waiting list first, in order." />
      ) : null}
      <DiscardChangesGuard hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}

export function EditMatchScreen({ route }) {
  return <MatchLoader matchId={route.params.matchId} title={TITLE} component={EditMatch} />;
}
