import { countWeeklySlots, formatCount, isWithinOpeningHours } from '@five-side/functions/domain';
import { useState } from 'react';
import { BottomSheet, Button, Column, OfflineHint, QueryFallback } from '../../../../components';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { BookingRow } from '../BookingRow';
import { SaveBar } from '../forms/SaveBar';

function describeSlotCount(slotTemplate, pitches) {
  const slotCount = countWeeklySlots(slotTemplate);
  const pitchCount = pitches.filter(pitch => pitch.active).length;
  return pitchCount > 1
    ? `${formatCount(slotCount * pitchCount, 'slot')} a week on ${pitchCount} pitches`
    : `${formatCount(slotCount, 'slot')} a week`;
}

/** Previews the result of `draft`, and lists the bookings outside it before it calls `onSave`. */
export function HoursSaveBar({ complex, pitches, draft, isPending, onSave }) {
  const { slotTemplate } = draft;
  const [isReviewing, setIsReviewing] = useState(false);
  const { bookings, queries } = useUpcomingBookings(complex);
  const outsideBookings = bookings?.filter(
    booking => !isWithinOpeningHours({ ...complex, slotTemplate }, booking),
  );
  const preview = [
    describeSlotCount(slotTemplate, pitches),
    outsideBookings?.length > 0 &&
      `${formatCount(outsideBookings.length, 'booking')} outside these hours`,
  ];

  function saveHours() {
    setIsReviewing(false);
    onSave();
  }

  return (
    <>
      <SaveBar
        title="Save hours"
        summary={draft.errorMessage ?? preview.filter(Boolean).join('\n')}
        isPending={isPending}
        isDisabled={Boolean(draft.errorMessage)}
        onSave={outsideBookings?.length === 0 ? saveHours : () => setIsReviewing(true)}
        onReset={draft.hasChanges ? draft.discard : undefined}
      />
      <BottomSheet
        isVisible={isReviewing}
        title="Outside the new hours"
        subtitle="These bookings stay. You can cancel them from the Day tab."
        onClose={() => setIsReviewing(false)}
      >
        <Column>
          {outsideBookings?.map(booking => (
            <BookingRow key={booking.id} booking={booking} complex={complex} pitches={pitches} />
          )) ?? <QueryFallback queries={queries} />}
        </Column>
        <OfflineHint action="save" />
        <Button title="Save and keep bookings" requiresConnection onPress={saveHours} />
      </BottomSheet>
    </>
  );
}
