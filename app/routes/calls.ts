import type { FeatureRoutes } from './types';

export const callsRoutes: FeatureRoutes = {};
