import type { MapsAdapter } from '@/src/device/maps/types';

export function createFakeMaps(): MapsAdapter {
  return {};
}
