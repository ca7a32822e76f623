import type { ComponentType, Ref } from 'react';

/** A file on the phone. The picker reports the upright size and duration of a video. */
export interface LocalFile {
  uri: string;
  width?: number;
  height?: number;
  durationMs?: number;
}

export interface RecordingCameraHandle {
  /** Resolves at `maxSeconds` or after `stopRecording`. */
  startRecording: (maxSeconds: number) => Promise<LocalFile>;
  stopRecording: () => void;
}

export interface RecordingCameraProps {
  ref: Ref<RecordingCameraHandle>;
  facing: 'front' | 'back';
  hasAudio: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface MediaAdapter {
  /** Fills its parent, and holds the camera while it is mounted. */
  RecordingCamera: ComponentType<RecordingCameraProps>;
  hasCameraPermission: () => Promise<boolean>;
  requestCameraPermission: () => Promise<boolean>;
  requestMicrophonePermission: () => Promise<boolean>;
  /** The pickers resolve to undefined when they are dismissed. */
  pickVideo: () => Promise<LocalFile | undefined>;
  pickPhoto: () => Promise<LocalFile | undefined>;
  takePhoto: () => Promise<LocalFile | undefined>;
  /** Posts `file` as the multipart field "file". It rejects only without a response. */
  uploadFile: (
    request: UploadRequest,
  ) => Promise<{ status: number; body: string }>;
  downloadFile: (url: string, fileName: string) => Promise<LocalFile>;
  deleteFile: (file: LocalFile) => void;
  shareVideo: (file: LocalFile) => Promise<void>;
  /** Resolves to false when the permission is denied. */
  saveVideoToLibrary: (file: LocalFile) => Promise<boolean>;
}
