import type { MapsAdapter } from './types';

export const mapsAdapter: MapsAdapter = {};
