import { bookingFormSchema, LIMITS } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorReason } from '../../../errors/getErrorMessage';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import { useMutation } from '../../../hooks/useMutation';
import { useNewDocumentId } from '../../../hooks/useNewDocumentId';
import { useNotificationPrompt } from '../../notifications/hooks/useNotificationPrompt';
import { bookSlot } from '../bookingApi';

const SLOT_ERROR_REASONS = ['slot-unavailable', 'slot-started', 'not-found'];

/** Takes Booking confirm's route params. It books the slot, and leaves for the next screen. */
export function useBookingForm({ slot, replayOfMatchId, formValues }) {
  const navigation = useNavigation();
  const promptForNotifications = useNotificationPrompt();
  // One id for every attempt, so that a retry after a lost reply returns the same match.
  const matchId = useNewDocumentId('matches');
  const [isReplyLost, setIsReplyLost] = useState(false);
  const [price, setPrice] = useState(slot.price);
  const { isLeaving, leaveWith } = useLeaveAfterSave();
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: yupResolver(bookingFormSchema),
    defaultValues: { title: '', maxPlayers: LIMITS.defaultPlayers, ...formValues },
  });

  function changeSlot() {
    const { complexId, businessDate } = slot;
    const params = { complexId, businessDate, replayOfMatchId, formValues: getValues() };
    leaveWith(() => navigation.popTo('ComplexDetail', params, { merge: true }));
  }

  function openInvitePicker() {
    navigation.popTo('Tabs', { screen: 'Home' });
    navigation.navigate('InvitePicker', { matchId, isNewBooking: true });
  }

  function handleError(error) {
    const reason = getErrorReason(error);
    setIsReplyLost(!error.details?.reason);
    if (reason === 'price-changed') {
      setPrice(error.details.price);
    } else if (reason === 'insufficient-points') {
      setValue('useFreeGame', false);
    } else if (SLOT_ERROR_REASONS.includes(reason)) {
      changeSlot();
    }
  }

  const { mutate, isPending } = useMutation(bookSlot, {
    onSuccess: () => {
      leaveWith(openInvitePicker);
      promptForNotifications();
    },
    onError: handleError,
  });

  return {
    control,
    price,
    isPending,
    // The player's own booking may be what took the slot.
    mayOwnSlot: isPending || isReplyLost || isLeaving,
    hasChanges: Boolean(formState.dirtyFields.title) && !isLeaving,
    submit: handleSubmit(values =>
      mutate({ ...values, matchId, slotId: slot.id, expectedPrice: price, replayOfMatchId }),
    ),
    changeSlot,
  };
}
