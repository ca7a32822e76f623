import { getDeviceAdapters } from '@/src/device/adapters';
import type { Position } from '@/src/device/emergency/types';

export const POSITION_TIMEOUT_MS = 5000;
const MAX_POSITION_AGE_MS = 120_000;

export type LocationResult = Position | 'denied' | 'unavailable';

/** Never rejects. The timeout starts once the user has answered the permission prompt. */
export async function locateUser(): Promise<LocationResult> {
  const { emergency } = getDeviceAdapters();
  if (!(await emergency.requestLocationPermission().catch(() => false))) {
    return 'denied';
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const [currentPosition, lastKnownPosition] = [
    emergency.getCurrentPosition(),
    emergency.getLastKnownPosition(MAX_POSITION_AGE_MS),
  ].map((request) => Promise.race([request.catch(() => null), timeout]));
  const position = (await currentPosition) ?? (await lastKnownPosition);
  clearTimeout(timer);
  return position ?? 'unavailable';
}

/** The coordinates precede the link, which needs internet and may be cut off. */
export function formatPosition({
  latitude,
  longitude,
  accuracyMeters,
}: Position): string {
  const coordinates = `${latitude.toFixed(5)},${longitude.toFixed(5)}`;
  const accuracy = accuracyMeters ? ` (±${Math.ceil(accuracyMeters)}m)` : '';
  // The Latin prefix keeps the numbers left to right in an Arabic message.
  return `GPS ${coordinates}${accuracy}\nhttps://maps.google.com/?q=${coordinates}`;
}
