import type { CameraAdapter } from '@/src/device/camera/types';

export const fakeCamera: CameraAdapter = {};
