import { formatDateTime, hasStarted, managerCancellationSchema } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { ConfirmDialog, FormTextField } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { useNow } from '../../../hooks/useNow';
import { cancelMatch } from '../../booking/bookingApi';

const CANCELLATION_TEXT = {
  title: 'Cancel this booking?',
  consequence: 'Its players are told, and can read your reason.',
  confirmTitle: 'Cancel booking',
  defaultReason: '',
  successMessage: 'Booking cancelled',
};

const NO_SHOW_TEXT = {
  title: 'Record a no-show?',
  consequence: 'The match is cancelled, and nobody earns points for it.',
  confirmTitle: 'Record no-show',
  defaultReason: 'Nobody turned up',
  successMessage: 'No-show recorded',
};

export function CancelBookingDialog({ match, onClose }) {
  const text = hasStarted(match, useNow()) ? NO_SHOW_TEXT : CANCELLATION_TEXT;
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(managerCancellationSchema),
    defaultValues: { matchId: match.id, cancellationReason: text.defaultReason },
  });
  const { mutate, isPending } = useMutation(cancelMatch, {
    successMessage: text.successMessage,
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title={text.title}
      message={`${formatDateTime(match.startsAt, match.timezone)}, ${match.pitchName}. ${text.consequence}`}
      confirmTitle={text.confirmTitle}
      cancelTitle="Keep booking"
      requiresConnection
      isPending={isPending}
      onConfirm={handleSubmit(mutate)}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="cancellationReason"
        label="Reason"
        placeholder="The pitch is flooded"
      />
    </ConfirmDialog>
  );
}
