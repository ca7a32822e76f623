import type { MapsAdapter } from '@/src/device/maps/types';

export const fakeMaps: MapsAdapter = {};
