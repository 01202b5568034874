import { formatDateTime } from '@five-side/functions/domain';
import { IconTile, ListRow } from '../../../components';
import { SIZES } from '../../../theme';
import { PlayerRow } from '../../profile/components/PlayerRow';
import { formatMatchDetails } from '../formatMatchDetails';

/** One item of `useUpcomingBookings`. `action` is an optional control beside it. */
export function BookingRow({ booking, complex, pitches, action }) {
  const startTime = formatDateTime(booking.startsAt, complex.timezone);
  if (booking.isPhoneBooking) {
    const pitchName = pitches.find(({ id }) => id === booking.pitchId).name;
    return (
      <ListRow
        leading={<IconTile icon="phone-outline" tone="info" size={SIZES.avatar} />}
        title={booking.note || 'Phone booking'}
        subtitle={`${startTime}\n${pitchName}`}
        action={action}
      />
    );
  }
  return (
    <PlayerRow
      userId={booking.organiserId}
      subtitle={`${startTime}\n${formatMatchDetails(booking)}`}
      action={action}
    />
  );
}
