import { academyRoutes } from './academy';
import { accountRoutes } from './account';
import { boardsRoutes } from './boards';
import { bookingsRoutes } from './bookings';
import { callsRoutes } from './calls';
import { contributeRoutes } from './contribute';
import { inviteRoutes } from './invite';
import { notificationsRoutes } from './notifications';
import type { FeatureRoutes } from './types';

export const featureRoutes: FeatureRoutes[] = [
  inviteRoutes,
  contributeRoutes,
  boardsRoutes,
  bookingsRoutes,
  callsRoutes,
  academyRoutes,
  accountRoutes,
  notificationsRoutes,
];
