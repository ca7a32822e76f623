import type { ComponentType } from 'react';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface PinMapProps {
  /** Read by screen readers. */
  label: string;
  pin: Coordinates | undefined;
  isDark: boolean;
  /** Without it the pin cannot be moved. */
  onPinChange?: (pin: Coordinates) => void;
}

export interface MapsAdapter {
  /** Fills its parent. It never reads the phone's location. */
  PinMap: ComponentType<PinMapProps>;
}
