import { awardRoutes } from '../features/awards/routes';
import { bookingRoutes } from '../features/booking/routes';
import { complexRoutes } from '../features/complexes/routes';
import { inviteRoutes } from '../features/invites/routes';
import { matchRoutes } from '../features/matches/routes';
import { moderationRoutes } from '../features/moderation/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { profileRoutes } from '../features/profile/routes';

/** The screens that are pushed above the tabs, by route name. */
export const playerRoutes = {
  ...awardRoutes,
  ...bookingRoutes,
  ...complexRoutes,
  ...inviteRoutes,
  ...matchRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...profileRoutes,
};
