import type { Media } from '@/src/api/media';

export const MAX_SECONDS_BY_KIND = {
  lesson_video: 600,
  quiz_video: 30,
  feedback: 60,
};

export interface RecordingRequest {
  requestId: string;
  kind: keyof typeof MAX_SECONDS_BY_KIND;
}

/** Returns an upload to the field that opened the recorder; route parameters cannot hold callbacks. */
export const recordingListeners = new Map<string, (media: Media) => void>();
