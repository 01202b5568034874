import { hasStarted } from '@five-side/functions/domain';
import { SectionList, StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { useDaySlots } from '../hooks/useDaySlots';
import { usePitches } from '../hooks/usePitches';
import { PitchSlots } from './PitchSlots';
import { SlotGridFallback } from './SlotGridFallback';

function groupSlotsByPitch(pitches = [], slots = [], now) {
  const futureSlots = slots.filter(slot => !hasStarted(slot, now));
  return pitches
    .filter(pitch => pitch.active)
    .map(pitch => ({
      key: pitch.id,
      pitch,
      slots: futureSlots.filter(slot => slot.pitchId === pitch.id),
    }))
    .filter(group => group.slots.length > 0);
}

/**
 * The scrolling body of Complex detail. It alone subscribes to the slots, and takes `header` and
 * `stickyHeader` as elements, so that a changed slot renders neither of them.
 */
export function SlotGrid({
  complex,
  businessDate,
  now,
  header,
  stickyHeader,
  onSelectSlot,
  onSelectNextDate,
  onScroll,
}) {
  const pitchesQuery = usePitches(complex.id);
  const slotsQuery = useDaySlots(complex.id, businessDate);
  const groups = groupSlotsByPitch(pitchesQuery.data, slotsQuery.data, now);

  return (
    <SectionList
      sections={[{ key: 'pitches', data: groups }]}
      stickySectionHeadersEnabled
      // The date strip counts as one item.
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={5}
      // The header and the strip overlap, which Android's clipping would cut.
      removeClippedSubviews={false}
      onScroll={onScroll}
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderSectionHeader={() => stickyHeader}
      renderItem={({ item }) => (
        <PitchSlots
          complex={complex}
          pitch={item.pitch}
          slots={item.slots}
          onSelect={onSelectSlot}
        />
      )}
      ListFooterComponent={
        groups.length === 0 ? (
          <SlotGridFallback
            pitchesQuery={pitchesQuery}
            slotsQuery={slotsQuery}
            onSelectNextDate={onSelectNextDate}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.md } });
