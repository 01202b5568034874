import { useMemo } from 'react';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { getDaySlotsQuery } from '../complexesApi';

/** `data` holds the slots of every pitch on one business date, in order of start. */
export function useDaySlots(complexId, businessDate) {
  const query = useLiveQuery(getDaySlotsQuery(complexId, businessDate));
  const data = useMemo(
    () => query.data && [...query.data].sort((first, second) => first.startsAt - second.startsAt),
    [query.data],
  );
  return { ...query, data };
}
