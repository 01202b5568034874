import { formatCount, LIMITS } from '@five-side/functions/domain';
import { Button, EmptyState, Notice, Screen, SectionHeader } from '../../../components';
import { ConsoleHeader } from '../components/ConsoleHeader';
import { PitchCard } from '../components/PitchCard';
import { UnlistedNotice } from '../components/UnlistedNotice';
import { useManagedComplex } from '../hooks/useManagedComplex';

export function PitchesScreen({ navigation }) {
  const { complex, pitches } = useManagedComplex();
  const openEditor = pitchId =>
    navigation.navigate('PitchEditor', { complexId: complex.id, pitchId });
  const canAddPitch = pitches.length < LIMITS.maxPitchesPerComplex;

  if (pitches.length === 0) {
    return (
      <Screen header={<ConsoleHeader complex={complex} />}>
        <EmptyState
          icon="soccer-field"
          title="No pitches yet"
          message="Add each pitch with its price, and players can book it."
        >
          <Button title="Add a pitch" icon="plus" onPress={openEditor} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={<ConsoleHeader complex={complex} />}>
      <UnlistedNotice complex={complex} />
      <SectionHeader
        title={formatCount(pitches.length, 'pitch', 'pitches')}
        actionTitle={canAddPitch ? 'Add a pitch' : undefined}
        onActionPress={openEditor}
      />
      {canAddPitch ? null : (
        <Notice message={`A complex can have up to ${LIMITS.maxPitchesPerComplex} pitches.`} />
      )}
      {pitches.map(pitch => (
        <PitchCard
          key={pitch.id}
          pitch={pitch}
          currency={complex.currency}
          onPress={() => openEditor(pitch.id)}
        />
      ))}
    </Screen>
  );
}
