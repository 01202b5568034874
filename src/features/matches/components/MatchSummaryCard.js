import {
  formatInTimezone,
  formatPlacesLeft,
  formatPrice,
  formatRelativeDay,
  getRemainingCapacity,
  hasStarted,
  isPlayedOrClosed,
  isRosterOpen,
} from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '../../../components';
import { SPACING } from '../../../theme';
import { CapacityBar } from './CapacityBar';
import { CostShare } from './CostShare';
import { MatchBanner } from './MatchBanner';

function getStateTitle(match, now) {
  if (match.state === 'cancelled') {
    return match.isNoShow ? 'No-show' : 'Cancelled';
  }
  if (match.state !== 'upcoming') {
    return 'Played';
  }
  if (now >= match.endsAt) {
    return 'Full time';
  }
  return hasStarted(match, now) ? 'Playing now' : 'Upcoming';
}

export function MatchSummaryCard({ match, now }) {
  const { startsAt, timezone, joinedIds } = match;
  const isPlayed = isPlayedOrClosed(match);
  return (
    <Card isFlush>
      <MatchBanner
        overline={getStateTitle(match, now)}
        badgeText={formatRelativeDay(startsAt, timezone, now, 'D MMM')}
        title={formatInTimezone(startsAt, timezone, 'ddd HH:mm')}
        subtitle={`${match.complexName} · ${match.pitchName}`}
      />
      {match.state === 'cancelled' ? null : (
        <Column gap="sm" style={styles.details}>
          <Row gap="xs" isSpread canWrap>
            <Row gap="xs" canWrap style={styles.counts}>
              <Text variant="button">{`${joinedIds.length} ${isPlayed ? 'played' : 'joined'}`}</Text>
              {isRosterOpen(match, now) ? (
                <Text color="textMuted">{`· ${formatPlacesLeft(getRemainingCapacity(match))}`}</Text>
              ) : null}
            </Row>
            <Text color="textMuted">
              {match.usedFreeGame
                ? 'Free game'
                : `${formatPrice(match.price, match.currency)} at the complex`}
            </Text>
          </Row>
          <CapacityBar joinedCount={joinedIds.length} maxPlayers={match.maxPlayers} />
          {match.price > 0 && !match.usedFreeGame ? <CostShare match={match} /> : null}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ details: { padding: SPACING.lg }, counts: { flexShrink: 1 } });
