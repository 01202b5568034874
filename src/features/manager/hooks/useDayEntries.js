import { getDayEntries } from '@five-side/functions/domain';
import { useMemo } from 'react';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { useDaySlots } from '../../complexes/hooks/useDaySlots';
import { getDayMatchesQuery, getDaySlotNotesQuery } from '../managerApi';

/** `entries` is undefined until the date's slots, matches and notes have all loaded. */
export function useDayEntries({ complex, pitches, businessDate, pitchId }) {
  const queries = [
    useDaySlots(complex.id, businessDate),
    useLiveQuery(getDayMatchesQuery(complex, businessDate)),
    useLiveQuery(getDaySlotNotesQuery(complex, businessDate)),
  ];
  const [slots, matches, slotNotes] = queries.map(query => query.data);
  const entries = useMemo(
    () =>
      slots &&
      matches &&
      slotNotes &&
      getDayEntries({ pitches, slots, matches, slotNotes }).filter(
        entry => pitchId === null || entry.pitchId === pitchId,
      ),
    [pitches, slots, matches, slotNotes, pitchId],
  );
  return { entries, queries };
}
