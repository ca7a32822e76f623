import type { FeatureRoutes } from './types';

export const inviteRoutes: FeatureRoutes = {};
