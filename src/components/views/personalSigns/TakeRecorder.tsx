import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { waitUntilProcessed } from '@/src/api/clipProcessing';
import type { ClipRefusal } from '@/src/api/contributions';
import { ApiError } from '@/src/api/errors';
import { type Take, fetchTake, submitTake } from '@/src/api/personalSigns';
import { SignClipRecorder } from '@/src/components/blocks/SignClipRecorder';
import { useIsMounted } from '@/src/hooks/useIsMounted';

export function TakeRecorder({ onReady }: { onReady: (take: Take) => void }) {
  const { t } = useTranslation();
  // The worker deletes a processed upload, so a retry polls the first attempt's take.
  const takesByMediaId = useRef(new Map<string, Take>());
  const isMounted = useIsMounted();

  async function processClip(mediaId: string): Promise<ClipRefusal | null> {
    const submitted =
      takesByMediaId.current.get(mediaId) ?? (await submitTake(mediaId));
    takesByMediaId.current.set(mediaId, submitted);
    const take = await waitUntilProcessed(submitted, fetchTake);
    if (take.status === 'processing') {
      throw new ApiError({
        code: 'clip_still_processing',
        message: `Take ${take.id} is still processing`,
      });
    }
    if (take.status === 'ready' && isMounted.current) {
      onReady(take);
    }
    return take.refusal;
  }

  return (
    <SignClipRecorder
      kind="personal_sign"
      submitLabel={t('personalSigns.useTake')}
      processClip={processClip}
    />
  );
}
