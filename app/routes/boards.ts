import type { FeatureRoutes } from './types';

export const boardsRoutes: FeatureRoutes = {};
