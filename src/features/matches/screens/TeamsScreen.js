import { canEditTeams, MIN_PLAYERS_FOR_TEAMS } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { EmptyState, PitchArtwork, Screen, StackHeader, Text } from '../../../components';
import { RADII } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { DrawTeamsBar } from '../components/DrawTeamsBar';
import { MatchLoader } from '../components/MatchLoader';
import { TeamsPitch } from '../components/TeamsPitch';
import { useTeamSwap } from '../hooks/useTeamSwap';
import { TEAM_NAMES } from '../teamNames';

function Teams({ match }) {
  const canEdit = useUserId() === match.organiserId && canEditTeams(match);
  const { selectedId, selectPlayer, hint } = useTeamSwap(match);
  const { teams } = match;
  const subtitle =
    teams && `${TEAM_NAMES.home} ${teams.home.length} v ${teams.away.length} ${TEAM_NAMES.away}`;

  return (
    <Screen
      header={<StackHeader title="Teams" subtitle={subtitle} />}
      footer={canEdit ? <DrawTeamsBar match={match} /> : null}
    >
      {teams && canEdit ? (
        <Text color="textMuted" align="center" aria-live="polite">
          {hint}
        </Text>
      ) : null}
      {teams ? (
        <TeamsPitch
          teams={teams}
          selectedId={selectedId}
          onPlayerPress={canEdit ? selectPlayer : undefined}
        />
      ) : (
        <EmptyState
          artwork={<PitchArtwork style={styles.artwork} />}
          title="No teams yet"
          message={
            match.joinedIds.length < MIN_PLAYERS_FOR_TEAMS
              ? `You can draw teams once ${MIN_PLAYERS_FOR_TEAMS} players have joined.`
              : 'The draw is random and even. Anyone who joins later goes to the smaller team.'
          }
        />
      )}
    </Screen>
  );
}

export function TeamsScreen({ route }) {
  return <MatchLoader matchId={route.params.matchId} title="Teams" component={Teams} />;
}

const styles = StyleSheet.create({
  artwork: { width: 240, height: 150, borderRadius: RADII.card },
});
