import { Camera } from 'expo-camera';
import { File, Paths, UploadType } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';

import { RecordingCamera } from './RecordingCamera';
import type { LocalFile, MediaAdapter } from './types';

const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.85,
};

function getPickedFile({
  assets,
}: ImagePicker.ImagePickerResult): LocalFile | undefined {
  const asset = assets?.[0];
  return (
    asset && {
      uri: asset.uri,
      width: asset.width,
      height: asset.height,
      durationMs: asset.duration ?? undefined,
    }
  );
}

export const mediaAdapter: MediaAdapter = {
  RecordingCamera,
  hasCameraPermission: async () =>
    (await Camera.getCameraPermissionsAsync()).granted,
  requestCameraPermission: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted,
  requestMicrophonePermission: async () =>
    (await Camera.requestMicrophonePermissionsAsync()).granted,
  pickVideo: async () =>
    getPickedFile(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'videos',
        shouldDownloadFromNetwork: true,
      }),
    ),
  pickPhoto: async () =>
    getPickedFile(await ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS)),
  takePhoto: async () =>
    getPickedFile(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS)),

  uploadFile: ({ url, headers, file, onProgress, signal }) =>
    new File(file.uri).upload(url, {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // A background session on iOS waits for a network instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(bytesSent / totalBytes),
    }),

  downloadFile: async (url, fileName) => {
    const file = await File.downloadFileAsync(
      url,
      new File(Paths.cache, fileName),
      { idempotent: true },
    );
    return { uri: file.uri };
  },

  deleteFile: ({ uri }) => {
    // The pickers and the camera write copies to the cache. Any other file is not the app's.
    const file = new File(uri);
    if (uri.startsWith(Paths.cache.uri) && file.exists) {
      file.delete();
    }
  },

  shareVideo: ({ uri }) =>
    Sharing.shareAsync(uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' }),

  saveVideoToLibrary: async ({ uri }) => {
    const isWriteOnly = true;
    const { granted } = await MediaLibrary.requestPermissionsAsync(
      isWriteOnly,
      [],
    );
    if (granted) {
      await MediaLibrary.Asset.create(uri);
    }
    return granted;
  },
};
