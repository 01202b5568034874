import {
  canOrganiserCancel,
  formatRelativeDay,
  formatTime,
  getCancellationDeadline,
} from '@five-side/functions/domain';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components';
import { SPACING } from '../../../theme';

function formatDeadline(slot, timezone, now) {
  const deadline = getCancellationDeadline(slot);
  const day = formatRelativeDay(deadline, timezone, now).replace(/^To/, 'to');
  return `Until ${day}, ${formatTime(deadline, timezone)}`;
}

export function BookingTerms({ slot, timezone, isFreeGame, now }) {
  return (
    <View style={styles.terms}>
      <ListRow
        icon="cash"
        title="No card needed"
        subtitle={isFreeGame ? 'Your points pay for this one.' : 'You pay at the complex.'}
      />
      {canOrganiserCancel({ state: 'upcoming', startsAt: slot.startsAt }, now) ? (
        <ListRow
          icon="calendar-remove-outline"
          title="Free to cancel"
          subtitle={formatDeadline(slot, timezone, now)}
        />
      ) : (
        <ListRow
          icon="alert-outline"
          tone="warning"
          title="You won't be able to cancel"
          subtitle="Kick-off is less than 24 hours away."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ terms: { paddingHorizontal: SPACING.xs } });
