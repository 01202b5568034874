import { useMemo } from 'react';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { sortByName } from '../../complexes/sortByName';
import { getManagedComplexesQuery } from '../managerApi';

/** `data` holds the signed-in manager's complexes in order of name. */
export function useManagedComplexes() {
  const query = useLiveQuery(getManagedComplexesQuery(useUserId()));
  const data = useMemo(() => query.data && sortByName(query.data), [query.data]);
  return { ...query, data };
}
