import { formatInTimezone, formatTime } from '@five-side/functions/domain';
import { View } from 'react-native';
import { Badge, Column, Row, Text } from '../../../components';
import { createStylesHook, RADII, SPACING } from '../../../theme';
import { HomeMatchCard } from './HomeMatchCard';
import { JoinedSummary } from './JoinedSummary';

/** A match after the next one, or a cancelled match until its start time. */
export function LaterMatchCard({ match }) {
  const styles = useStyles();
  const { startsAt, timezone } = match;
  const isCancelled = match.state === 'cancelled';
  return (
    <HomeMatchCard match={match} style={styles.card}>
      <Row>
        <View style={styles.date}>
          <Text variant="caption" color="textMuted">
            {formatInTimezone(startsAt, timezone, 'ddd')}
          </Text>
          <Text variant="subtitle">{formatInTimezone(startsAt, timezone, 'D')}</Text>
          <Text variant="caption" color="textMuted">
            {formatInTimezone(startsAt, timezone, 'MMM')}
          </Text>
        </View>
        <Column gap="xs" isFlexible>
          <View>
            <Text variant="rowTitle" numberOfLines={2}>
              {match.title || match.complexName}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {formatTime(startsAt, timezone)} · {match.title ? match.complexName : match.pitchName}
            </Text>
          </View>
          {isCancelled ? (
            <Badge tone="danger" icon="cancel" text="Cancelled" style={styles.cancelled} />
          ) : (
            <JoinedSummary match={match} />
          )}
        </Column>
      </Row>
    </HomeMatchCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: SPACING.md },
  date: {
    minWidth: 58,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.slot,
    backgroundColor: colors.surfaceInset,
  },
  cancelled: { alignSelf: 'flex-start' },
}));
