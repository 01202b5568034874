import { IconButton, Screen, TabHeader } from '../../../components';
import { ComplexList } from '../components/ComplexList';
import { usePosition } from '../hooks/usePosition';

export function ComplexListScreen() {
  const { position, isLocating, enableLocation, disableLocation } = usePosition();
  const sortButton = (
    <IconButton
      icon="crosshairs-gps"
      label={position ? 'Sort by name' : 'Sort by distance'}
      isPrimary={Boolean(position)}
      isLoading={isLocating}
      onPress={position ? disableLocation : enableLocation}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title="Book a match"
          subtitle={position ? 'Nearest first' : 'A to Z'}
          action={sortButton}
        />
      }
    >
      <ComplexList position={position} />
    </Screen>
  );
}
