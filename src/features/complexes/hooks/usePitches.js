import { useMemo } from 'react';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { getPitchesQuery } from '../complexesApi';
import { sortByName } from '../sortByName';

/** `data` holds the complex's pitches in order of name, including inactive ones. */
export function usePitches(complexId) {
  const query = useLiveQuery(complexId ? getPitchesQuery(complexId) : null);
  const data = useMemo(() => query.data && sortByName(query.data), [query.data]);
  return { ...query, data };
}
