import { useEffect } from 'react';
import { QueryFallback, Screen, TabHeader } from '../../../components';
import { ManagerTabs } from '../../../navigation/ManagerTabs';
import { CloseConsoleButton } from '../components/CloseConsoleButton';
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
    return <ManagerTabs key={complex.id} complexId={complex.id} />;
  }
  const header = <TabHeader title="Manager console" action={<CloseConsoleButton />} />;
  if (complexes?.length === 0 && !route.params?.complexId) {
    return <SetupGuide header={header} step="complex" />;
  }
  return (
    <Screen header={header}>
      <QueryFallback queries={queries} skeleton={<DaySkeleton />} />
    </Screen>
  );
}
