import { formatRemainingCapacity } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { SPACING } from '../../../theme';
import { KickOffBanner } from '../../matches/components/KickOffBanner';
import { formatPaymentTerms } from '../../matches/matchText';

/** `match` is the summary that `getAppInvite` returns. */
export function InviteMatchCard({ match }) {
  const { maxPlayers, remainingCapacity } = match;
  return (
    <Card isFlush>
      <KickOffBanner match={match} now={useNow()} overline={match.title || 'Five-a-side'} />
      <Row isSpread canWrap style={styles.details}>
        <Text variant="rowTitle">
          {maxPlayers - remainingCapacity} joined
          <Text color="textMuted"> · {formatRemainingCapacity(remainingCapacity)}</Text>
        </Text>
        <Text color="textMuted">{formatPaymentTerms(match)}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { padding: SPACING.lg } });
