import { formatDateTime } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, Row, Text, Touchable } from '../../../components';
import { SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { PlayerRow } from '../../profile/components/PlayerRow';
import { useProfile } from '../../profile/hooks/useProfiles';
import { InvitationActions } from './InvitationActions';
import { OverlapNotice } from './OverlapNotice';

/** A match to which the player is invited, or on whose waiting list they are. */
export function InvitationCard({ match, joinedMatches }) {
  const navigation = useNavigation();
  const inviter = useProfile(match.inviterByUserId[useUserId()] ?? match.organiserId);
  const summary = `${formatDateTime(match.startsAt, match.timezone)} · ${match.complexName}`;

  return (
    <Card style={styles.card}>
      <Touchable
        label={`Open invitation from ${inviter.displayName}, ${summary}`}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      >
        <PlayerRow
          userId={inviter.id}
          subtitle={`invited you to ${match.title || 'a match'}`}
          trailing={
            <Badge
              tone="neutral"
              icon="account"
              text={`${match.joinedIds.length}/${match.maxPlayers}`}
            />
          }
        />
        <Row gap="sm" style={styles.summary}>
          <Icon name="calendar" size={16} color="accentText" />
          <Text style={styles.summaryText}>{summary}</Text>
        </Row>
      </Touchable>
      <OverlapNotice match={match} joinedMatches={joinedMatches} />
      <InvitationActions match={match} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10 },
  summary: { marginTop: SPACING.xs },
  summaryText: { flex: 1 },
});
