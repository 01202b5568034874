export const MIN_PLAYERS_FOR_TEAMS = 2;

/**
 * Returns `teams` with exactly the players of `joinedIds`. A new player goes to the smaller team,
 * and the larger team's last player moves over while the sizes differ by more than one.
 */
export function balanceTeams(teams, joinedIds) {
  const home = teams.home.filter(userId => joinedIds.includes(userId));
  const away = teams.away.filter(userId => joinedIds.includes(userId));
  const getTeamsBySize = () => (home.length <= away.length ? [home, away] : [away, home]);

  for (const userId of joinedIds) {
    if (!home.includes(userId) && !away.includes(userId)) {
      const [team] = getTeamsBySize();
      team.push(userId);
    }
  }
  const [smallerTeam, largerTeam] = getTeamsBySize();
  while (largerTeam.length - smallerTeam.length > 1) {
    smallerTeam.push(largerTeam.pop());
  }
  return { home, away };
}

export function isInTeams({ home, away }, { homePlayerId, awayPlayerId }) {
  return home.includes(homePlayerId) && away.includes(awayPlayerId);
}

/** Each player takes the other's index, so that nobody else moves on the pitch. */
export function swapPlayers({ home, away }, { homePlayerId, awayPlayerId }) {
  return {
    home: home.map(userId => (userId === homePlayerId ? awayPlayerId : userId)),
    away: away.map(userId => (userId === awayPlayerId ? homePlayerId : userId)),
  };
}
