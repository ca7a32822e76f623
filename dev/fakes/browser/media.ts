import type { LocalFile, MediaAdapter } from '@/src/device/media/types';

import { FakeRecordingCamera } from './FakeRecordingCamera';

function pickFile(accept: string): Promise<LocalFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = () =>
      resolve(input.files?.[0] && { uri: URL.createObjectURL(input.files[0]) });
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function addVideoProperties(file: LocalFile): Promise<LocalFile> {
  return new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), {
      src: file.uri,
    });
    video.onerror = () => resolve(file);
    video.onloadedmetadata = () =>
      resolve({
        ...file,
        width: video.videoWidth,
        height: video.videoHeight,
        durationMs: Number.isFinite(video.duration)
          ? video.duration * 1000
          : undefined,
      });
  });
}

async function requestPermission(
  constraints: MediaStreamConstraints,
): Promise<boolean> {
  const stream = await navigator.mediaDevices
    .getUserMedia(constraints)
    .catch(() => undefined);
  stream?.getTracks().forEach((track) => track.stop());
  return stream !== undefined;
}

function saveAsDownload({ uri }: LocalFile): void {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: 'anamel.mp4',
  }).click();
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned ${response.status}`);
  }
  return response.blob();
}

export const fakeMedia: MediaAdapter = {
  RecordingCamera: FakeRecordingCamera,
  hasCameraPermission: () => requestPermission({ video: true }),
  requestCameraPermission: () => requestPermission({ video: true }),
  requestMicrophonePermission: () => requestPermission({ audio: true }),
  pickVideo: async () => {
    const file = await pickFile('video/*');
    return file && addVideoProperties(file);
  },
  pickPhoto: () => pickFile('image/*'),
  takePhoto: () => pickFile('image/*'),

  uploadFile: async ({ url, headers, file, onProgress, signal }) => {
    const form = new FormData();
    form.append('file', await fetchBlob(file.uri));
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) =>
        request.setRequestHeader(name, value),
      );
      request.upload.onprogress = ({ loaded, total }) =>
        onProgress(loaded / total);
      request.onload = () =>
        resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () =>
        reject(new Error('The upload got no response'));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },

  downloadFile: async (url) => ({
    uri: URL.createObjectURL(await fetchBlob(url)),
  }),
  deleteFile: ({ uri }) => URL.revokeObjectURL(uri),
  shareVideo: async (file) => saveAsDownload(file),
  saveVideoToLibrary: async (file) => {
    saveAsDownload(file);
    return true;
  },
};
