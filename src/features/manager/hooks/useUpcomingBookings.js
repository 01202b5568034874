import { hasStarted } from '@five-side/functions/domain';
import { useMemo } from 'react';
import { useNow } from '../../../hooks/useNow';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { getUpcomingComplexMatchesQuery, getUpcomingPhoneBookingsQuery } from '../managerApi';

/**
 * `bookings` holds the matches and the phone bookings (slot notes with `isPhoneBooking`) that have
 * not started, earliest first. It is undefined until both have loaded.
 */
export function useUpcomingBookings(complex) {
  const now = useNow();
  const queries = [
    useLiveQuery(getUpcomingComplexMatchesQuery(complex)),
    useLiveQuery(getUpcomingPhoneBookingsQuery(complex)),
  ];
  const [matches, phoneBookings] = queries.map(query => query.data);
  const bookings = useMemo(
    () =>
      matches &&
      phoneBookings &&
      [...matches, ...phoneBookings]
        .filter(booking => !hasStarted(booking, now))
        .sort((first, second) => first.startsAt - second.startsAt),
    [matches, phoneBookings, now],
  );
  return { bookings, queries };
}
