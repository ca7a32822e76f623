import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Upload from 'lucide-react-native/icons/upload';

import { ApiError } from '@/src/api/errors';
import type { Media, UploadKind } from '@/src/api/media';
import { Button } from '@/src/components/atoms/Button';
import { Column } from '@/src/components/atoms/Stack';
import type { LocalFile } from '@/src/device/media/types';
import { exceedsDurationLimit } from '@/src/helpers/duration';
import { useAction } from '@/src/hooks/useAction';
import { useLocalFile } from '@/src/hooks/useLocalFile';
import { useMediaUpload } from '@/src/hooks/useMediaUpload';

import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';
import { UploadProgress } from './UploadProgress';
import { VideoPlayer } from './VideoPlayer';
import {
  VideoCapture,
  type VideoCaptureProps,
} from './videoCapture/VideoCapture';

interface VideoRecorderProps extends Omit<VideoCaptureProps, 'onCaptured'> {
  kind: UploadKind;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Shown under the clip during review, such as a consent box. */
  children?: ReactNode;
  /** Called when a clip enters review. */
  onCaptured?: () => void;
  /** When it rejects, the error is shown and the clip is kept for a retry. */
  onUploaded: (media: Media) => unknown;
}

/** Capture, review and upload of one clip. It fills a scrollable Screen. */
export function VideoRecorder({
  kind,
  submitLabel,
  isSubmitDisabled,
  children,
  onCaptured,
  onUploaded,
  ...captureProps
}: VideoRecorderProps) {
  const { t } = useTranslation();
  const [file, setFile] = useLocalFile();
  const upload = useMediaUpload(kind);
  const submission = useAction(async (clip: LocalFile) =>
    onUploaded(await upload.uploadFile(clip)),
  );

  function reviewClip(clip: LocalFile): void {
    setFile(clip);
    onCaptured?.();
  }

  if (!file) {
    return <VideoCapture {...captureProps} onCaptured={reviewClip} />;
  }

  const { maxSeconds } = captureProps;
  const durationError = exceedsDurationLimit(file.durationMs, maxSeconds)
    ? new ApiError({
        code: 'media_too_long',
        message: `durationMs=${file.durationMs} exceeds ${maxSeconds} s`,
        details: { maxSeconds },
      })
    : undefined;

  function discardClip(): void {
    submission.clearError();
    setFile(undefined);
  }

  return (
    <Column gap="sm" style={{ flexGrow: 1 }}>
      <VideoPlayer
        source={file}
        isAutoPlaying
        style={{ flexGrow: 1 }}
        videoStyle={{ flexGrow: 1, minHeight: 220 }}
      />
      {children}
      <ErrorNotice error={durationError ?? submission.error} />
      <UploadProgress upload={upload} />
      <ButtonRow>
        <Button
          grow
          icon={Upload}
          label={submitLabel}
          disabled={isSubmitDisabled || durationError !== undefined}
          isLoading={submission.isPending}
          onPress={() => submission.run(file)}
        />
        <Button
          grow
          variant="outline"
          icon={RotateCcw}
          label={t('recorder.retake')}
          disabled={submission.isPending}
          onPress={discardClip}
        />
      </ButtonRow>
    </Column>
  );
}
