import type { FeatureRoutes } from './types';

export const translateRoutes: FeatureRoutes = {};
