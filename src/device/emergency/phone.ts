import { Share } from 'react-native';

import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as SMS from 'expo-sms';

import type { EmergencyAdapter, Position } from './types';

function convertLocation({ coords }: Location.LocationObject): Position {
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyMeters: coords.accuracy,
  };
}

export const emergencyAdapter: EmergencyAdapter = {
  async requestLocationPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  async getCurrentPosition() {
    return convertLocation(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
      }),
    );
  },

  async getLastKnownPosition(maxAgeMs) {
    const location = await Location.getLastKnownPositionAsync({
      maxAge: maxAgeMs,
    });
    return location && convertLocation(location);
  },

  async composeSms(recipient, text) {
    try {
      if (!(await SMS.isAvailableAsync())) {
        return false;
      }
      await SMS.sendSMSAsync(recipient ? [recipient] : [], text);
      return true;
    } catch {
      // Android rejects when it has no default SMS app, and iOS when sending fails.
      return false;
    }
  },

  dialNumber(number) {
    return Linking.openURL(`tel:${number}`).catch(() => false);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
