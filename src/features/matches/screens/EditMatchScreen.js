import { getMinimumCapacity, updateMatchSchema } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import {
  DiscardChangesGuard,
  FormTextField,
  Notice,
  Screen,
  StackHeader,
  SubmitBar,
} from '../../../components';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import { useMutation } from '../../../hooks/useMutation';
import { MaxPlayersField } from '../../booking/components/MaxPlayersField';
import { MatchLoader } from '../components/MatchLoader';
import { updateMatch } from '../matchesApi';

const TITLE = 'Edit match';

function EditMatch({ match }) {
  const navigation = useNavigation();
  const { isLeaving, leaveWith } = useLeaveAfterSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(updateMatchSchema),
    defaultValues: { matchId: match.id, title: match.title ?? '', maxPlayers: match.maxPlayers },
  });
  const { mutate, isPending } = useMutation(updateMatch, {
    successMessage: 'Match updated',
    onSuccess: () => leaveWith(navigation.goBack),
  });

  return (
    <Screen
      header={<StackHeader title={TITLE} />}
      footer={
        <SubmitBar
          offlineAction="save"
          title="Save changes"

          isLoading={isPending}
          onPress={handleSubmit(mutate)}
        />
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
      <DiscardChangesGuard hasChanges={formState.isDirty && !isLeaving} />
    </Screen>
  );
}

export function EditMatchScreen({ route }) {
  return <MatchLoader matchId={route.params.matchId} title={TITLE} component={EditMatch} />;
}
