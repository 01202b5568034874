import { findSlotError, formatPrice } from '@five-side/functions/domain';
import { useWatch } from 'react-hook-form';
import { DiscardChangesGuard, FormTextField, Notice, Screen } from '../../../components';
import { getErrorMessage } from '../../../errors/getErrorMessage';
import { useNow } from '../../../hooks/useNow';
import { useDaySlots } from '../../complexes/hooks/useDaySlots';
import { useBookingForm } from '../hooks/useBookingForm';
import { BookingActionBar } from './BookingActionBar';
import { BookingTerms } from './BookingTerms';
import { FreeGameField } from './FreeGameField';
import { MaxPlayersField } from './MaxPlayersField';
import { SlotSummary } from './SlotSummary';

/** Returns why the live slot can no longer be booked, in the player's words, or null. */
function useSlotErrorMessage({ id, complexId, businessDate }, now) {
  const { data: slots } = useDaySlots(complexId, businessDate);
  const liveSlot = slots?.find(slot => slot.id === id);
  const error = slots && findSlotError(liveSlot, now);
  return error ? getErrorMessage({ details: { reason: error.reason } }) : null;
}

export function BookingForm({ header, complex, pitch, params }) {
  const { slot, replayOfMatchId } = params;
  const now = useNow();
  const form = useBookingForm(params);
  const { control, price } = form;
  const isFreeGame = useWatch({ control, name: 'useFreeGame' });
  const payablePrice = isFreeGame ? 0 : price;
  const slotErrorMessage = useSlotErrorMessage(slot, now);
  const isSlotLost = Boolean(slotErrorMessage) && !form.mayOwnSlot;

  const footer = (
    <BookingActionBar
      priceText={formatPrice(payablePrice, complex.currency)}
      isFreeGame={isFreeGame}
      isPending={form.isPending}
      slotErrorMessage={isSlotLost ? slotErrorMessage : null}
      onConfirm={form.submit}
      onChangeSlot={form.changeSlot}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <SlotSummary
        complex={complex}
        pitch={pitch}
        slot={slot}
        onChangeSlot={replayOfMatchId && form.changeSlot}
      />
      {price === slot.price ? null : (
        <Notice
          tone="warning"
          icon="tag-outline"
          message={`The price changed from ${formatPrice(slot.price, complex.currency)} to ${formatPrice(price, complex.currency)}.`}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label="Match title (optional)"
        placeholder="Give it a name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <MaxPlayersField control={control} price={payablePrice} currency={complex.currency} />
      <FreeGameField control={control} complex={complex} />
      <BookingTerms slot={slot} timezone={complex.timezone} isFreeGame={isFreeGame} now={now} />
      <DiscardChangesGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
