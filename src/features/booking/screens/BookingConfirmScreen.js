import { QueryFallback, Screen, SkeletonList, StackHeader } from '../../../components';
import { useComplex } from '../../complexes/hooks/useComplex';
import { usePitches } from '../../complexes/hooks/usePitches';
import { BookingForm } from '../components/BookingForm';

/** Route params: `slot` as the player saw it, and optionally `replayOfMatchId` and `formValues`. */
export function BookingConfirmScreen({ route: { params } }) {
  const { slot } = params;
  const complexQuery = useComplex(slot.complexId);
  const pitchesQuery = usePitches(slot.complexId);
  const complex = complexQuery.data;
  const pitch = pitchesQuery.data?.find(({ id }) => id === slot.pitchId);
  const header = <StackHeader title="Confirm booking" />;

  if (complex && pitch) {
    return (
      <BookingForm key={slot.id} header={header} complex={complex} pitch={pitch} params={params} />
    );
  }
  return (
    <Screen header={header}>
      <QueryFallback
        queries={[complexQuery, pitchesQuery]}
        skeleton={<SkeletonList count={3} cardHeight={110} />}
      />
    </Screen>
  );
}
