import { formatDateTime } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components';
import { useHasUnreadChat } from '../../chat/hooks/useHasUnreadChat';

/** A `Card` that opens `match`. A screen reader reads its label instead of its children. */
export function HomeMatchCard({ match, ...cardProps }) {
  const navigation = useNavigation();
  const hasUnreadChat = useHasUnreadChat(match.id);
  const labelParts = [
    `Open match at ${match.complexName}`,
    formatDateTime(match.startsAt, match.timezone),
    match.title,
    hasUnreadChat && 'new messages',
    match.state === 'cancelled'
      ? 'cancelled'
      : `${match.joinedIds.length} of ${match.maxPlayers} players`,
  ];
  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      {...cardProps}
    />
  );
}
