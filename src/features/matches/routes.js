import { EditMatchScreen } from './screens/EditMatchScreen';
import { InvitePickerScreen } from './screens/InvitePickerScreen';
import { MatchDetailScreen } from './screens/MatchDetailScreen';
import { TeamsScreen } from './screens/TeamsScreen';

export const matchRoutes = {
  EditMatch: EditMatchScreen,
  InvitePicker: InvitePickerScreen,
  MatchDetail: MatchDetailScreen,
  Teams: TeamsScreen,
};
