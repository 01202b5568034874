import { ScrollView, StyleSheet } from 'react-native';
import { Card, ListRow } from '../../../components';
import { SPACING } from '../../../theme';
import { AWARD_DETAILS } from '../awardDetails';
import { NomineeTile } from './NomineeTile';

export function AwardPicker({ award, nominees, selectedId, isDisabled, onSelect }) {
  const { title, tagline, icon } = AWARD_DETAILS[award];
  // The picked tile can scroll out of view, so the subtitle repeats it.
  const selectedNominee = nominees.find(({ id }) => id === selectedId);
  return (
    <Card isFlush>
      <ListRow
        icon={icon}
        title={title}
        subtitle={selectedNominee ? `Your pick: ${selectedNominee.fullLabel}` : tagline}
        style={styles.heading}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={title}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.nominees}
      >
        {nominees.map(nominee => (
          <NomineeTile
            key={nominee.id}
            nominee={nominee}
            awardTitle={title}
            isSelected={nominee.id === selectedId}
            isDisabled={isDisabled}
            onPress={() => onSelect(nominee.id)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: 10 },
  nominees: { gap: 6, padding: SPACING.lg, paddingTop: 6 },
});
