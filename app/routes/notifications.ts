import type { FeatureRoutes } from './types';

export const notificationsRoutes: FeatureRoutes = {};
