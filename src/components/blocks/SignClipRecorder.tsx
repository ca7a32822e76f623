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
  const [refusals, setRefusals] = useState<ClipRefusal[]>([]);
  const [isProcessing, setIsProcessing] = useState(false);
  const lastRefusal = refusals.at(-1);

  async function handleUpload(media: Media): Promise<void> {
    setIsProcessing(true);
    const refusal = await processClip(media.id).finally(() =>
      setIsProcessing(false),
    );
    if (refusal) {
      setRefusals([...refusals, refusal]);
    }
  }

  return (
    <>
      {lastRefusal && !isProcessing && (
        <Notice tone="danger" message={t(`clipRefusal.${lastRefusal}`)} />
      )}
      <VideoRecorder
        key={refusals.length}
        {...props}
        maxSeconds={MAX_SIGN_CLIP_SECONDS}
        canPick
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
