import type { FeatureRoutes } from './types';

export const academyRoutes: FeatureRoutes = {};
