import { ConsoleHeader } from '../components/ConsoleHeader';
import { DayView } from '../components/day/DayView';
import { SetupGuide } from '../components/SetupGuide';
import { useManagedComplex } from '../hooks/useManagedComplex';

export function DayScreen() {
  const { complex, pitches } = useManagedComplex();
  if (pitches.length > 0 && complex.slotTemplate) {
    return <DayView complex={complex} pitches={pitches} />;
  }
  return (
    <SetupGuide
      header={<ConsoleHeader complex={complex} />}
      step={pitches.length === 0 ? 'pitch' : 'hours'}
      complexId={complex.id}
    />
  );
}
