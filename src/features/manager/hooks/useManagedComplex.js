import { useRoute } from '@react-navigation/native';
import { usePitches } from '../../complexes/hooks/usePitches';
import { useManagedComplexes } from './useManagedComplexes';

/**
 * Returns the complex named by the route's `complexId`, and all its pitches. `ConsoleScreen` loads
 * both before it shows its tabs, so they are defined in each screen that it leads to.
 */
export function useManagedComplex() {
  const complexId = useRoute().params?.complexId;
  const complexesQuery = useManagedComplexes();
  const pitchesQuery = usePitches(complexId);
  return {
    complex: complexesQuery.data?.find(({ id }) => id === complexId),
    pitches: pitchesQuery.data,
    queries: [complexesQuery, pitchesQuery],
  };
}
