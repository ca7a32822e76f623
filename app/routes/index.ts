import { academyRoutes } from './academy';
import { accountRoutes } from './account';
import { boardsRoutes } from './boards';
import { bookingsRoutes } from './bookings';
import { callsRoutes } from './calls';
import { contributeRoutes } from './contribute';
import { inviteRoutes } from './invite';
import { notificationsRoutes } from './notifications';
import { translateRoutes } from './translate';
import type { FeatureRoutes } from './types';

export const featureRoutes: FeatureRoutes[] = [
  translateRoutes,
  inviteRoutes,
  contributeRoutes,
  boardsRoutes,
  bookingsRoutes,
  callsRoutes,
  academyRoutes,
  accountRoutes,
  notificationsRoutes,
];
