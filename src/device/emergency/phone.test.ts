import { Share } from 'react-native';

import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as SMS from 'expo-sms';

import { emergencyAdapter } from './phone';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.mock('expo-sms', () => ({
  isAvailableAsync: jest.fn(),
  sendSMSAsync: jest.fn(),
}));

describe('location', () => {
  test('only the foreground permission is requested', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
    });

    expect(await emergencyAdapter.requestLocationPermission()).toBe(false);
  });

  test('the current position is requested at high accuracy', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 25.2, longitude: 55.3, accuracy: 12 },
    });

    expect(await emergencyAdapter.getCurrentPosition()).toEqual({
      latitude: 25.2,
      longitude: 55.3,
      accuracyMeters: 12,
    });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.High,
    });
  });

  test('the last known position is limited by age', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await emergencyAdapter.getLastKnownPosition(1000)).toBeNull();
    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({
      maxAge: 1000,
    });
  });
});

describe('SMS', () => {
  beforeEach(() => {
    SMS.isAvailableAsync.mockResolvedValue(true);
    SMS.sendSMSAsync.mockResolvedValue({ result: 'unknown' });
  });

  test.each([
    ['+971501234567', ['+971501234567']],
    [null, []],
  ])('the composer opens for the recipient %s', async (recipient, expected) => {
    expect(await emergencyAdapter.composeSms(recipient, 'text')).toBe(true);
    expect(SMS.sendSMSAsync).toHaveBeenCalledWith(expected, 'text');
  });

  test('a phone without SMS service opens no composer', async () => {
    SMS.isAvailableAsync.mockResolvedValue(false);

    expect(await emergencyAdapter.composeSms(null, 'text')).toBe(false);
    expect(SMS.sendSMSAsync).not.toHaveBeenCalled();
  });

  test('a composer that rejects counts as not opened', async () => {
    SMS.sendSMSAsync.mockRejectedValue(new Error('No default SMS app'));

    expect(await emergencyAdapter.composeSms(null, 'text')).toBe(false);
  });
});

test('dialing opens a tel URL', async () => {
  Linking.openURL.mockResolvedValue(true);

  expect(await emergencyAdapter.dialNumber('998')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:998');
});

test('a device without a dialer reports false', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity for tel:'));

  expect(await emergencyAdapter.dialNumber('998')).toBe(false);
});

test('sharing opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await emergencyAdapter.shareText('text');

  expect(share).toHaveBeenCalledWith({ message: 'text' });
});
