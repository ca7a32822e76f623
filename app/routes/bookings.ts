import type { FeatureRoutes } from './types';

export const bookingsRoutes: FeatureRoutes = {};
