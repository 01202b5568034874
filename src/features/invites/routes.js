import { InviteCodeScreen } from './screens/InviteCodeScreen';

export const inviteRoutes = { InviteCode: InviteCodeScreen };
