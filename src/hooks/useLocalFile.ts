import { useEffect, useState } from 'react';

import { getDeviceAdapters } from '@/src/device/adapters';
import type { LocalFile } from '@/src/device/media/types';

/** State for a recorded or picked file, which is deleted once it is replaced or unmounted. */
export function useLocalFile(): [
  LocalFile | undefined,
  (file: LocalFile | undefined) => void,
] {
  const [file, setFile] = useState<LocalFile>();
  useEffect(
    () => file && (() => getDeviceAdapters().media.deleteFile(file)),
    [file],
  );
  return [file, setFile];
}
