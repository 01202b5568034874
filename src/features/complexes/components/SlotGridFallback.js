import { StyleSheet, View } from 'react-native';
import { Button, Column, EmptyState, QueryFallback, Row, Skeleton } from '../../../components';
import { RADII, SPACING } from '../../../theme';
import { SLOT_TILE_HEIGHT } from './SlotTile';

function SkeletonTileRow() {
  return (
    <Row gap="sm">
      {[0, 1, 2, 3].map(index => (
        <Skeleton key={index} height={SLOT_TILE_HEIGHT} radius={RADII.slot} style={styles.tile} />
      ))}
    </Row>
  );
}

function SkeletonGrid() {
  return [0, 1, 2].map(index => (
    <Column key={index} gap="sm" style={styles.pitch}>
      <Skeleton width={96} height={16} />
      <Skeleton width={64} height={12} />
      <SkeletonTileRow />
      <SkeletonTileRow />
    </Column>
  ));
}

/** Stands in for the grid while it is loading, has failed or has no slot to show. */
export function SlotGridFallback({ pitchesQuery, slotsQuery, onSelectNextDate }) {
  const hasSlots = slotsQuery.data?.length > 0;
  return (
    <View style={styles.container}>
      {pitchesQuery.data && slotsQuery.data ? (
        <EmptyState
          icon="calendar-remove-outline"
          title={hasSlots ? 'No more slots on this day' : 'No slots on this day'}
          message="Pick another date to see what's free."
        >
          {onSelectNextDate ? (
            <Button title="See the next day" variant="secondary" onPress={onSelectNextDate} />
          ) : null}
        </EmptyState>
      ) : (
        <QueryFallback queries={[pitchesQuery, slotsQuery]} skeleton={<SkeletonGrid />} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.gutter },
  pitch: { paddingVertical: SPACING.md },
  tile: { flex: 1 },
});
