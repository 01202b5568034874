import { BlockedPlayersScreen } from './screens/BlockedPlayersScreen';
import { ReportScreen } from './screens/ReportScreen';

export const moderationRoutes = { BlockedPlayers: BlockedPlayersScreen, Report: ReportScreen };
