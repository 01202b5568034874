import {
  formatRemainingCapacity,
  getRemainingCapacity,
  isPlayedOrClosed,
  isRosterOpen,
} from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '../../../components';
import { SPACING } from '../../../theme';
import { formatPaymentTerms, getProgressText } from '../matchText';
import { CapacityBar } from './CapacityBar';
import { CostShare } from './CostShare';
import { KickOffBanner } from './KickOffBanner';

function getStateTitle(match, now) {
  if (match.state === 'cancelled') {
    return match.isNoShow ? 'No-show' : 'Cancelled';
  }
  if (match.state !== 'upcoming') {
    return 'Played';
  }
  return getProgressText(match, now) ?? 'Upcoming';
}

export function MatchSummaryCard({ match, now }) {
  const { joinedIds } = match;
  const isPlayed = isPlayedOrClosed(match);
  return (
    <Card isFlush>
      <KickOffBanner match={match} now={now} overline={getStateTitle(match, now)} />
      {match.state === 'cancelled' ? null : (
        <Column gap="sm" style={styles.details}>
          <Row gap="xs" isSpread canWrap>
            <Row gap="xs" canWrap style={styles.counts}>
              <Text variant="button">{`${joinedIds.length} ${isPlayed ? 'played' : 'joined'}`}</Text>
              {isRosterOpen(match, now) ? (
                <Text color="textMuted">{`· ${formatRemainingCapacity(getRemainingCapacity(match))}`}</Text>
              ) : null}
            </Row>
            <Text color="textMuted">{formatPaymentTerms(match)}</Text>
          </Row>
          <CapacityBar joinedCount={joinedIds.length} maxPlayers={match.maxPlayers} />
          {match.price > 0 && !match.usedFreeGame ? <CostShare match={match} /> : null}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ details: { padding: SPACING.lg }, counts: { flexShrink: 1 } });
