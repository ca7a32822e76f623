import type { FeatureRoutes } from './types';

export const accountRoutes: FeatureRoutes = {};
