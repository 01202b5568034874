import { EditProfileScreen } from './screens/EditProfileScreen';

export const profileRoutes = { EditProfile: EditProfileScreen };
