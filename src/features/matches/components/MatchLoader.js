import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Column,
  EmptyState,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonList,
  StackHeader,
} from '../../../components';
import { useMatch } from '../hooks/useMatch';

/**
 * Renders `component` with `match` and the other props once the match has loaded, and otherwise a
 * screen named `title` for the loading, error, offline and lost-access states.
 */
export function MatchLoader({ matchId, title, component: Component, ...componentProps }) {
  const navigation = useNavigation();
  const query = useMatch(matchId);
  if (query.data) {
    // Navigation can give a mounted screen another `matchId`; the key resets its state.
    return <Component key={matchId} match={query.data} {...componentProps} />;
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      {query.data === null ? (
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title="You're not in this match"
          message="Only its players can see it. Ask the organiser for an invitation if you'd like to play."
        >
          <Button
            title="Back to Home"
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </EmptyState>
      ) : (
        <QueryFallback
          query={query}
          skeleton={
            <Column gap="lg">
              <Skeleton height={190} />
              <SkeletonList />
            </Column>
          }
        />
      )}
    </Screen>
  );
}
