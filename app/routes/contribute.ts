import type { FeatureRoutes } from './types';

export const contributeRoutes: FeatureRoutes = {};
