import { FakeEmergency } from '@/dev/fakes/emergency';
import { setDeviceAdapters } from '@/src/device/adapters';

import { POSITION_TIMEOUT_MS, formatPosition, locateUser } from './location';

const RECENT_POSITION = {
  latitude: 24.4,
  longitude: 54.3,
  accuracyMeters: null,
};

let emergency;

beforeEach(() => {
  jest.useFakeTimers();
  emergency = new FakeEmergency();
  setDeviceAdapters({ emergency });
});

async function locateUntilTimeout() {
  const result = locateUser();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
  return result;
}

test('the current position is preferred to the last known one', async () => {
  emergency.lastKnownPosition = RECENT_POSITION;

  expect(await locateUser()).toBe(emergency.currentPosition);
});

test('a position that never arrives is unavailable at the timeout', async () => {
  emergency.currentPosition = null;

  expect(await locateUntilTimeout()).toBe('unavailable');
});

test('the timeout falls back to the last known position', async () => {
  emergency.currentPosition = null;
  emergency.lastKnownPosition = RECENT_POSITION;

  expect(await locateUntilTimeout()).toBe(RECENT_POSITION);
});

test('location services that are off end the wait at once', async () => {
  emergency.getCurrentPosition = () => Promise.reject(new Error('Disabled'));

  expect(await locateUser()).toBe('unavailable');
});

test('a denied permission requests no position', async () => {
  emergency.isLocationGranted = false;
  const getCurrentPosition = jest.spyOn(emergency, 'getCurrentPosition');

  expect(await locateUser()).toBe('denied');
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test('plain coordinates precede the map link', () => {
  expect(formatPosition(emergency.currentPosition)).toBe(
    'GPS 25.20485,55.27078 (±12m)\nhttps://maps.google.com/?q=25.20485,55.27078',
  );
});
