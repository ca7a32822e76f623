import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { hasErrorCode } from '@/src/api/errors';
import {
  type InviteRender,
  fetchInviteRender,
  startInviteRender,
} from '@/src/api/invites';
import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { ProgressBar } from '@/src/components/atoms/ProgressBar';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ButtonRow } from '@/src/components/blocks/ButtonRow';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { UploadProgress } from '@/src/components/blocks/UploadProgress';
import type { LocalFile } from '@/src/device/media/types';
import { exceedsDurationLimit } from '@/src/helpers/duration';
import { useAction } from '@/src/hooks/useAction';
import { useMediaUpload } from '@/src/hooks/useMediaUpload';
import { useQuery } from '@/src/hooks/useQuery';

import { FramedPreview } from './FramedPreview';
import { InviteResult } from './InviteResult';
import { TrimControls } from './TrimControls';
import { INITIAL_TRIM_RANGE, MAX_INVITE_SECONDS } from './trimRange';

const POLL_INTERVAL_MS = 500;

function getPollInterval(render: InviteRender | undefined): number {
  return render && render.status !== 'rendering' ? 0 : POLL_INTERVAL_MS;
}

interface InviteEditorProps {
  file: LocalFile;
  onDiscard: () => void;
}

export function InviteEditor({ file, onDiscard }: InviteEditorProps) {
  const { t } = useTranslation();
  const upload = useMediaUpload('invite_source');
  const [durationMs, setDurationMs] = useState(file.durationMs ?? 0);
  const [range, setRange] = useState(INITIAL_TRIM_RANGE);
  const [renderId, setRenderId] = useState<string>();
  const needsTrim = exceedsDurationLimit(durationMs, MAX_INVITE_SECONDS);

  const { data: render, error: pollError } = useQuery(
    renderId ? `invite-renders/${renderId}` : null,
    () => fetchInviteRender(renderId ?? ''),
    {
      isCachedOffline: false,
      refreshIntervalMs: getPollInterval,
    },
  );

  const creation = useAction(async () => {
    const media = await upload.uploadFile(file);
    try {
      setRenderId(
        (
          await startInviteRender({
            mediaId: media.id,
            ...(needsTrim && range),
          })
        ).id,
      );
    } catch (error) {
      if (!hasErrorCode(error, 'invite_too_long')) {
        throw error;
      }
      // The picker did not report the duration, which the server has now measured.
      setDurationMs(Number(error.details.durationMs));
    }
  });

  if (render?.video) {
    return (
      <InviteResult
        renderId={render.id}
        video={render.video}
        onRestart={onDiscard}
      />
    );
  }

  const isRendering = renderId !== undefined && render?.status !== 'failed';
  const isBusy = creation.isPending || isRendering;
  return (
    <>
      <FramedPreview file={file} range={range} />
      {needsTrim && !isBusy && (
        <TrimControls
          durationMs={durationMs}
          range={range}
          onChange={setRange}
        />
      )}
      <UploadProgress upload={upload} />
      {isRendering && (
        <Column gap="xxs">
          <Text variant="captionStrong">{t('invite.rendering')}</Text>
          <ProgressBar
            label={t('invite.rendering')}
            progress={render?.progress ?? 0}
          />
        </Column>
      )}
      {render?.status === 'failed' && !isBusy && (
        <Notice tone="danger" message={t('invite.failed')} />
      )}
      <ErrorNotice error={creation.error ?? pollError} />
      <ButtonRow>
        <Button
          grow
          icon={Sparkles}
          label={t('invite.create')}
          isLoading={isBusy}
          onPress={() => creation.run()}
        />
        <Button
          grow
          variant="outline"
          icon={RotateCcw}
          label={t('recorder.retake')}
          onPress={onDiscard}
        />
      </ButtonRow>
    </>
  );
}
