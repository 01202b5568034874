import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../../components';
import { SPACING } from '../../../../theme';

/** A `pitchId` of null selects all pitches. */
export function PitchFilter({ pitches, pitchId, onSelect }) {
  if (pitches.length === 1) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {[{ id: null, name: 'All pitches' }, ...pitches].map(({ id, name }) => (
        <Chip key={id} title={name} isSelected={id === pitchId} onPress={() => onSelect(id)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
