import { createElement } from 'react';
import { View } from 'react-native';

import type { MapsAdapter } from '@/src/device/maps/types';

export function createFakeMaps(): MapsAdapter {
  return {
    PinMap: ({ label }) => createElement(View, { 'aria-label': label }),
  };
}
