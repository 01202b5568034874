import { reportFormSchema } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import {
  Card,
  DiscardChangesGuard,
  FormTextField,
  Screen,
  StackHeader,
  SubmitBar,
  Text,
} from '../../../components';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import { useMutation } from '../../../hooks/useMutation';
import { PlayerRow } from '../../profile/components/PlayerRow';
import { ReportReasonField } from '../components/ReportReasonField';
import { submitReport } from '../moderationApi';

/** The route's params are `userId` and, for a message, `message: { matchId, messageId, body }`. */
export function ReportScreen({ navigation, route }) {
  const { userId, message } = route.params;
  const { isLeaving, leaveWith } = useLeaveAfterSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(reportFormSchema),
    defaultValues: { reason: '', note: '' },
  });
  const { mutate, isPending } = useMutation(submitReport, {
    successMessage: "Report sent. Thanks, we'll look into it.",
    onSuccess: () => leaveWith(navigation.goBack),
  });
  const submit = handleSubmit(fields =>
    mutate({ ...fields, userId, matchId: message?.matchId, messageId: message?.messageId }),
  );

  const footer = (
    <SubmitBar
      offlineAction="send your report"
      title="Send report"
      isLoading={isPending}
      onPress={submit}
    />
  );
  return (
    <Screen
      header={<StackHeader title={message ? 'Report message' : 'Report player'} />}
      footer={footer}
    >
      <Card>
        <PlayerRow userId={userId} subtitle="They won't know who reported them." />
        {message ? (
          <Text variant="bodyLarge" numberOfLines={4}>
            {`“${message.body}”`}
          </Text>
        ) : null}
      </Card>
      <ReportReasonField control={control} />
      <FormTextField
        control={control}
        name="note"
        label="Details"
        placeholder="Anything that helps us understand"
        multiline
      />
      <DiscardChangesGuard hasChanges={Boolean(formState.dirtyFields.note) && !isLeaving} />
    </Screen>
  );
}
