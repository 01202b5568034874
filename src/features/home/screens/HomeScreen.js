import { Button, Card, QueryFallback, Screen, TabHeader, Text } from '../../../components';
import { useUpcomingMatches } from '../../matches/hooks/useUpcomingMatches';
import { HomeEmptyState } from '../components/HomeEmptyState';

export function HomeScreen({ navigation }) {
  const query = useUpcomingMatches();
  return (
    <Screen header={<TabHeader title="Home" />}>
      {query.data ? null : <QueryFallback query={query} />}
      {query.joinedMatches.map(match => (
        <Card
          key={match.id}
          label={`Open match at ${match.complexName}`}
          onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
        >
          <Text>{match.joinedIds.length} joined</Text>
        </Card>
      ))}
      {query.data?.length === 0 ? (
        <HomeEmptyState />
      ) : (
        <Button title="Book a match" onPress={() => navigation.navigate('Book')} />
      )}
    </Screen>
  );
}
