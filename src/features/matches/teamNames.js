export const TEAM_NAMES = { home: 'Yellow', away: 'Black' };
