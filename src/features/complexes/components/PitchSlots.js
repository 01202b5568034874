import { formatPrice } from '@five-side/functions/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Column, Row, Text } from '../../../components';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { SPACING } from '../../../theme';
import { getDurationMinutes } from '../getDurationMinutes';
import { SlotTile } from './SlotTile';

function describeAvailability(slots) {
  const freeSlots = slots.filter(slot => slot.status === 'free');
  return freeSlots.length > 0
    ? `${freeSlots.length} free · ${getDurationMinutes(freeSlots[0])} min`
    : 'Nothing free';
}

function arePropsEqual({ slots: previousSlots, ...previousProps }, { slots, ...props }) {
  return shallowEqual(previousSlots, slots) && shallowEqual(previousProps, props);
}

export const PitchSlots = memo(function PitchSlots({ complex, pitch, slots, onSelect }) {
  const columnCount = useHasLargeText() ? 3 : 4;
  return (
    <Column gap="sm" style={styles.pitch}>
      <Row>
        <Column isFlexible>
          <Text role="heading" variant="rowTitle">
            {pitch.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeAvailability(slots)}
          </Text>
        </Column>
        <Text variant="heading">{formatPrice(pitch.pricePerSlot, complex.currency)}</Text>
      </Row>
      <View style={styles.grid}>
        {slots.map(slot => (
          <SlotTile
            key={slot.id}
            complex={complex}
            pitch={pitch}
            slot={slot}
            columnCount={columnCount}
            onSelect={onSelect}
          />
        ))}
      </View>
    </Column>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  pitch: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
});
