import {
  formatInTimezone,
  formatPlacesLeft,
  formatPrice,
  formatRelativeDay,
} from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { SPACING } from '../../../theme';
import { MatchBanner } from '../../matches/components/MatchBanner';

/** `match` is the summary that `getAppInvite` returns. */
export function InviteMatchCard({ match }) {
  const { startsAt, timezone, maxPlayers, remainingCapacity } = match;
  return (
    <Card isFlush>
      <MatchBanner
        overline={match.title || 'Five-a-side'}
        badgeText={formatRelativeDay(startsAt, timezone, useNow(), 'D MMM')}
        title={formatInTimezone(startsAt, timezone, 'ddd HH:mm')}
        subtitle={`${match.complexName} · ${match.pitchName}`}
      />
      <Row isSpread canWrap style={styles.details}>
        <Text variant="rowTitle">
          {maxPlayers - remainingCapacity} joined
          <Text color="textMuted"> · {formatPlacesLeft(remainingCapacity)}</Text>
        </Text>
        <Text color="textMuted">
          {match.usedFreeGame
            ? 'Free game'
            : `${formatPrice(match.price, match.currency)} at the complex`}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { padding: SPACING.lg } });
