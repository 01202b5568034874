import {
  Button,
  EmptyState,
  QueryFallback,
  Screen,
  SkeletonList,
  StackHeader,
} from '../../../components';
import { ComplexCalendar } from '../components/ComplexCalendar';
import { useComplex } from '../hooks/useComplex';

/** Route params: `complexId`, and the optional ones that `ComplexCalendar` lists. */
export function ComplexDetailScreen({ navigation, route: { params } }) {
  const query = useComplex(params.complexId);
  const complex = query.data;

  if (complex?.isListed) {
    return (
      <Screen isScrollable={false} extendsUnderStatusBar>
        <ComplexCalendar key={complex.id} complex={complex} params={params} />
      </Screen>
    );
  }
  return (
    <Screen header={<StackHeader title={complex?.name ?? 'Book a match'} />}>
      {complex === undefined ? (
        <QueryFallback query={query} skeleton={<SkeletonList count={3} cardHeight={170} />} />
      ) : (
        <EmptyState
          icon="soccer-field"
          title="Not taking bookings"
          message="This complex isn't open for booking on Five Side at the moment."
        >
          <Button
            title="Find another complex"
            onPress={() => navigation.popTo('Tabs', { screen: 'Book' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
