import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ScanSearch from 'lucide-react-native/icons/scan-search';

import type { ClipRefusal } from '@/src/api/contributions';
import type { Media } from '@/src/api/media';
import { MAX_SIGN_CLIP_SECONDS } from '@/src/api/signs';
import { Notice } from '@/src/components/atoms/Notice';

import { VideoRecorder } from './VideoRecorder';

interface SignClipRecorderProps extends Pick<
  ComponentProps<typeof VideoRecorder>,
  'kind' | 'submitLabel' | 'isSubmitDisabled' | 'children'
> {
  /** Resolves to the worker's refusal, or to null. When it rejects, the clip is kept. */
  processClip: (mediaId: string) => Promise<ClipRefusal | null>;
}

/** Records one sign. A refused clip cannot succeed again, so the camera reopens. */
export function SignClipRecorder({
  processClip,
  children,
  ...props
}: SignClipRecorderProps) {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState<ClipRefusal | null>(null);
  const [refusalCount, setRefusalCount] = useState(0);
  const [isProcessing, setIsProcessing] = useState(false);

  async function handleUpload(media: Media): Promise<void> {
    setIsProcessing(true);
    const newRefusal = await processClip(media.id).finally(() =>
      setIsProcessing(false),
    );
    if (newRefusal) {
      setRefusal(newRefusal);
      setRefusalCount(refusalCount + 1);
    }
  }

  return (
    <>
      {refusal && (
        <Notice tone="danger" message={t(`clipRefusal.${refusal}`)} />
      )}
      <VideoRecorder
        key={refusalCount}
        {...props}
        maxSeconds={MAX_SIGN_CLIP_SECONDS}
        canPick
        onCaptured={() => setRefusal(null)}
        onUploaded={handleUpload}
      >
        {isProcessing ? (
          <Notice
            tone="brand"
            icon={ScanSearch}
            message={t('signClip.processing')}
          />
        ) : (
          children
        )}
      </VideoRecorder>
    </>
  );
}
