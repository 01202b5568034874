import { useEffect } from 'react';
import { QueryFallback, Screen, TabHeader } from '../../../components';
import { CloseConsoleButton } from '../components/CloseConsoleButton';
import { ConsoleTabs } from '../components/ConsoleTabs';
import { DaySkeleton } from '../components/day/DaySkeleton';
import { SetupGuide } from '../components/SetupGuide';
import { useManagedComplex } from '../hooks/useManagedComplex';
import { useManagedComplexes } from '../hooks/useManagedComplexes';

export function ConsoleScreen({ navigation, route }) {
  const { data: complexes } = useManagedComplexes();
  const { complex, pitches, queries } = useManagedComplex();
  const defaultComplexId = route.params?.complexId ? undefined : complexes?.[0]?.id;

  // The choice is stored in the route, so that renaming a complex does not switch to another.
  useEffect(() => {
    if (defaultComplexId) {
      navigation.setParams({ complexId: defaultComplexId });
    }
  }, [navigation, defaultComplexId]);

  if (complex && pitches) {
    return <ConsoleTabs key={complex.id} complexId={complex.id} />;
  }
  return (
    <Screen header={<TabHeader title="Manager console" action={<CloseConsoleButton />} />}>
      {complexes?.length === 0 && !route.params?.complexId ? (
        <SetupGuide step="complex" />
      ) : (
        <QueryFallback queries={queries} skeleton={<DaySkeleton />} />
      )}
    </Screen>
  );
}
