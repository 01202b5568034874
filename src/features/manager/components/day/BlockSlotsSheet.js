import { formatCount, formatDateTime, slotNoteSchema } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  BottomSheet,
  Button,
  ConfirmDialog,
  FormTextField,
  OfflineHint,
} from '../../../../components';
import { useMutation } from '../../../../hooks/useMutation';
import { blockSlots } from '../../managerApi';
import { FormSwitchRow } from '../forms/FormSwitchRow';

/** Blocks free `entries`, or edits the note of one that is already blocked. */
export function BlockSlotsSheet({ entries, complex, pitches, onBlocked, onClose }) {
  const [{ status, note, isPhoneBooking, startsAt, pitchId }] = entries;
  const isEditing = status !== 'free';
  const slotCount = formatCount(entries.length, 'slot');
  const pitchName = pitches.find(({ id }) => id === pitchId).name;
  const startTime = formatDateTime(startsAt, complex.timezone);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(slotNoteSchema),
    defaultValues: { note, isPhoneBooking },
  });
  const { mutate, isPending } = useMutation(blockSlots, {
    successMessage: isEditing ? 'Note saved' : `${slotCount} blocked`,
    onSuccess() {
      onBlocked();
      onClose();
    },
  });
  const submit = handleSubmit(values =>
    mutate({ ...values, slotIds: entries.map(({ id }) => id) }),
  );

  return (
    <>
      <BottomSheet
        title={isEditing ? 'Blocked slot' : `Block ${slotCount}`}
        subtitle={entries.length === 1 ? `${startTime} · ${pitchName}` : `From ${startTime}`}
        onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
      >
        <FormSwitchRow
          control={control}
          name="isPhoneBooking"
          title="Phone booking"
          subtitle="Counts as a booking, with its price to collect"
          icon="phone-outline"
        />
        <FormTextField
          control={control}
          name="note"
          label="Private note"
          placeholder="Name and number, or a reason"
          hint="Only you can see this. Players see the slot as taken."
          onSubmitEditing={submit}
        />
        <OfflineHint action="save" />
        <Button
          title={isEditing ? 'Save note' : 'Block'}
          requiresConnection
          isLoading={isPending}
          onPress={submit}
        />
      </BottomSheet>
      <ConfirmDialog
        isVisible={isConfirmingClose}
        title="Discard this note?"
        message="It hasn't been saved."
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingClose(false)}
      />
    </>
  );
}
