import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { Coordinates, MapsAdapter, PinMapProps } from './types';

// Shows the coast from Abu Dhabi to Ras Al Khaimah.
const UAE_REGION = {
  latitude: 25.05,
  longitude: 55.2,
  latitudeDelta: 1.6,
  longitudeDelta: 1.6,
};
const STREET_ZOOM = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

function PinMap({ label, pin, isDark, onPinChange }: PinMapProps) {
  function movePin(event: { nativeEvent: { coordinate: Coordinates } }): void {
    const { latitude, longitude } = event.nativeEvent.coordinate;
    onPinChange?.({ latitude, longitude });
  }

  return (
    <MapView
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={pin ? { ...pin, ...STREET_ZOOM } : UAE_REGION}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
      // Google Maps reports a tap on a named place, such as a clinic, only through this event.
      onPoiClick={movePin}
    >
      {pin && (
        <Marker
          coordinate={pin}
          draggable={onPinChange !== undefined}
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}

export const mapsAdapter: MapsAdapter = { PinMap };
