import type { CameraAdapter } from '@/src/device/camera/types';

export function createFakeCamera(): CameraAdapter {
  return {};
}
