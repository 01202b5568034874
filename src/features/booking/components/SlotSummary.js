import { formatInTimezone, formatTime } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Button, Card } from '../../../components';
import { SPACING } from '../../../theme';
import { getDurationMinutes } from '../../complexes/getDurationMinutes';
import { MatchBanner } from '../../matches/components/MatchBanner';

/** `onChangeSlot` is for a slot that the player did not pick from the grid. */
export function SlotSummary({ complex, pitch, slot, onChangeSlot }) {
  const { timezone } = complex;
  return (
    <Card isFlush style={styles.card}>
      <MatchBanner
        overline={formatInTimezone(slot.startsAt, timezone, 'ddd D MMMM')}
        badgeText={`${getDurationMinutes(slot)} min`}
        title={`${formatTime(slot.startsAt, timezone)} – ${formatTime(slot.endsAt, timezone)}`}
        subtitle={`${complex.name} · ${pitch.name}`}
      />
      {onChangeSlot ? (
        <Button title="Change slot" icon="calendar-edit" variant="link" onPress={onChangeSlot} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.sm } });
