import type { CameraAdapter } from './types';

export const cameraAdapter: CameraAdapter = {};
