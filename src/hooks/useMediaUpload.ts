import { useEffect, useRef, useState } from 'react';

import { getConnection } from '@/src/api/connection';
import { ApiError, parseResponseError } from '@/src/api/errors';
import type { Media, UploadKind } from '@/src/api/media';
import { getDeviceAdapters } from '@/src/device/adapters';
import type { LocalFile, UploadRequest } from '@/src/device/media/types';

export interface MediaUpload {
  /** Rejects with an ApiError. A file that was already uploaded is not sent again. */
  uploadFile: (file: LocalFile) => Promise<Media>;
  /** From 0 to 1 while a file is being sent, otherwise undefined. */
  progress: number | undefined;
  cancelUpload: () => void;
}

async function postMedia(
  kind: UploadKind,
  request: Omit<UploadRequest, 'url' | 'headers'>,
): Promise<Media> {
  const { baseUrl, getToken, onUnauthorized } = getConnection();
  const token = getToken();
  const { status, body } = await getDeviceAdapters()
    .media.uploadFile({
      ...request,
      url: `${baseUrl}/media?kind=${kind}`,
      headers: { Authorization: `Bearer ${token}` },
    })
    .catch((error: unknown) => {
      throw new ApiError({
        code: request.signal.aborted ? 'upload_cancelled' : 'network_error',
        message: String(error),
      });
    });
  if (status !== 201) {
    const error = parseResponseError(body, status);
    if (status === 401 && token) {
      onUnauthorized(token, error);
    }
    throw error;
  }
  return JSON.parse(body);
}

/** Uploads with progress and without the API client's timeout. Unmounting cancels it. */
export function useMediaUpload(kind: UploadKind): MediaUpload {
  const [progress, setProgress] = useState<number>();
  const controller = useRef<AbortController>(null);
  const lastUpload = useRef<{ file: LocalFile; media: Media }>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function uploadFile(file: LocalFile): Promise<Media> {
    if (lastUpload.current?.file !== file) {
      controller.current = new AbortController();
      setProgress(0);
      const media = await postMedia(kind, {
        file,
        signal: controller.current.signal,
        onProgress: setProgress,
      }).finally(() => setProgress(undefined));
      lastUpload.current = { file, media };
    }
    return lastUpload.current.media;
  }

  return {
    uploadFile,
    progress,
    cancelUpload: () => controller.current?.abort(),
  };
}
